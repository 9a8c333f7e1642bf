import {
  Fragment,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { endSlack, type ScrollerProps } from './scrolling';

const frame: CSSProperties = {
  flex: '1 1 0',
  display: 'flex',
  flexDirection: 'column-reverse',
  overflow: 'hidden auto',
  overscrollBehavior: 'contain',
};

/**
 * A reversed column scrolls from its foot, so earlier entries join without a jump. Unlike a
 * flipped list, it leaves the wheel, the keys, selection and reading order the right way up.
 */
export function Scroller({
  ref,
  label,
  entries,
  renderEntry,
  header,
  onNearStart,
  onAtEndChange,
}: ScrollerProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const isAtEnd = useRef(true);
  const toEnd = (): void => element.current?.scrollTo({ top: 0 });
  useImperativeHandle(ref, () => ({ toEnd }));

  const lastId = entries.at(-1)?.id;
  useLayoutEffect(() => {
    if (isAtEnd.current) toEnd();
  }, [lastId]);

  const onScroll = ({ scrollTop, scrollHeight, clientHeight }: HTMLDivElement): void => {
    isAtEnd.current = -scrollTop < endSlack;
    onAtEndChange(isAtEnd.current);
    if (scrollHeight + scrollTop < 2 * clientHeight) onNearStart();
  };
  return (
    <div
      ref={element}
      role="log"
      aria-label={label}
      tabIndex={0}
      style={frame}
      onScroll={(event) => onScroll(event.currentTarget)}
    >
      <View>
        {header}
        {entries.map((entry) => (
          <Fragment key={entry.id}>{renderEntry(entry)}</Fragment>
        ))}
      </View>
    </div>
  );
}
