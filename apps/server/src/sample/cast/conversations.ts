import type { Side } from '@seedha/domain';
import { kavita, meera, type SampleCreator } from './creators';
import type { brands } from './brands';

export type Line = [side: Side, text: string, attachment?: 'photo' | 'deal'];

/** A few messages in one sitting. The last is left unread if it was sent today. */
export interface Exchange {
  brand: keyof typeof brands;
  creator: SampleCreator;
  daysAgo: number;
  lines: Line[];
}

export const exchanges: Exchange[] = [
  {
    brand: 'chaichowk',
    creator: meera,
    daysAgo: 10.5,
    lines: [
      ['brand', 'Lovely to have you back, Meera! The chai tins left this morning.'],
      ['creator', 'Thank you! I’m thinking of an eggless masala chai loaf. Does that suit?'],
      ['brand', 'Perfect. Our logo and colours are at https://chaichowk.example/press-kit'],
    ],
  },
  {
    brand: 'chaichowk',
    creator: meera,
    daysAgo: 6.6,
    lines: [
      ['brand', 'The loaf looks so good. We’ve left one small note on the draft.', 'deal'],
      ['creator', 'Seen it. I’ll bake another and shoot it by daylight.'],
    ],
  },
  {
    brand: 'chaichowk',
    creator: meera,
    daysAgo: 0.6,
    lines: [
      ['creator', 'A test shot from this morning. Is this closer?', 'photo'],
      ['brand', 'Much closer! Keep that light.'],
      ['brand', 'Could you send the new cut by tomorrow evening?'],
    ],
  },
  {
    brand: 'teelatrails',
    creator: meera,
    daysAgo: 6.5,
    lines: [
      ['creator', 'Can I shoot the bag on an actual train? I’m going to Pune anyway.'],
      ['brand', 'Even better. Please keep other passengers’ faces out of the frame.'],
      ['creator', 'Of course 👍'],
    ],
  },
  {
    brand: 'chhajja',
    creator: meera,
    daysAgo: 1.6,
    lines: [
      ['brand', 'Welcome aboard! This is the mood we have in mind for the table.', 'photo'],
      ['creator', 'Beautiful. The plates arrived today, all six in one piece.'],
    ],
  },
  {
    brand: 'kesarkumud',
    creator: kavita,
    daysAgo: 5.6,
    lines: [
      ['brand', 'कविता जी, ड्राफ़्ट बहुत प्यारा है। बस एक छोटा बदलाव लिखा है।', 'deal'],
      ['creator', 'जी, देख लिया। घर में शादी है, उसी दिन दोबारा शूट कर लूँगी।'],
      ['brand', 'बढ़िया, असली माहौल में और अच्छा लगेगा।'],
    ],
  },
  {
    brand: 'chaichowk',
    creator: kavita,
    daysAgo: 3.2,
    lines: [
      ['creator', 'नमस्ते! चाय के साथ लखनऊ का बन-मक्खन दिखाऊँ या खस्ता?'],
      ['brand', 'बन-मक्खन! और हो सके तो चाय कुल्हड़ में।'],
    ],
  },
  {
    brand: 'chaichowk',
    creator: kavita,
    daysAgo: 0.8,
    lines: [['creator', 'ड्राफ़्ट भेज दिया है। कवर के लिए यह फ़ोटो कैसी रहेगी?', 'photo']],
  },
  {
    brand: 'neeldhaaga',
    creator: kavita,
    daysAgo: 1.7,
    lines: [
      ['creator', 'माँ की तीस साल पुरानी चिकनकारी साड़ी निकाली है। रील में माँ भी आ सकती हैं?'],
      ['brand', 'ज़रूर! उनकी ज़ुबानी साड़ी की कहानी सुनना अच्छा लगेगा।'],
      ['creator', 'वो तो सुनकर ही खुश हो गईं 😊'],
    ],
  },
  {
    brand: 'neeldhaaga',
    creator: kavita,
    daysAgo: 0.4,
    lines: [
      ['brand', 'रंगों का अंदाज़ा इस फ़ोटो से ले लीजिए।', 'photo'],
      ['brand', 'शूट किस दिन करेंगी?'],
    ],
  },
];
