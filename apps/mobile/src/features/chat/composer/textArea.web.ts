export function fitToText(input: HTMLTextAreaElement | null): void {
  if (!input) return;
  input.style.height = '0';
  input.style.height = `${input.scrollHeight}px`;
}

/** Safari ends a composition before its Enter arrives, and tells only by this key code. */
const composingKeyCode = 229;

interface KeyPress {
  nativeEvent: { key: string; keyCode: number; shiftKey: boolean; isComposing: boolean };
  preventDefault: () => void;
}

/** With a real keyboard Enter sends, unless it is choosing a word in a Hindi input method. */
export function textAreaProps(onEnter: () => void): object {
  const hasKeyboard = window.matchMedia('(pointer: fine)').matches;
  const onKeyPress = (event: KeyPress): void => {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === composingKeyCode) return;
    event.preventDefault();
    onEnter();
  };
  return { rows: 1, ...(hasKeyboard && { autoFocus: true, onKeyPress }) };
}
