import { gstinCheckCharacter, type Category, type StateCode } from '@seedha/domain';
import type { Emblem, PaletteName } from '../../local/art';
import { offered } from '../accounts';

export interface Office {
  phone: string;
  legalName: string;
  address: string;
  state: StateCode;
  gstin?: string;
}

export interface SampleBrand {
  name: string;
  category: Category;
  logo: [Emblem, PaletteName];
  office: Office;
  joinedDaysAgo: number;
  /** Left out, the brand is approved. */
  review?: 'pending' | { rejectedBecause: string };
}

/** A real PAN's fourth letter names a kind of holder, and `Z` names none, so these belong to nobody. */
function office(phone: string, legalName: string, address: string, state: StateCode): Office {
  const stem = `${state}ZZZZS${phone.slice(-4)}Q1Z`;
  return { phone, legalName, address, state, gstin: stem + gstinCheckCharacter(stem) };
}

export const agencyOffice = office(
  offered.agency.phone,
  `${offered.agency.name} LLP`,
  '2nd Floor, 18 Kite Lane, Koramangala, Bengaluru 560034',
  '29',
);

/** By the name of its website. */
export const brands = {
  chaichowk: {
    name: offered.brand.name,
    category: 'food',
    logo: ['cup', 'clay'],
    joinedDaysAgo: 61.5,
    office: office(
      offered.brand.phone,
      'Chai Chowk Beverages Pvt Ltd',
      '7 Kettle Lane, Lower Parel, Mumbai 400013',
      '27',
    ),
  },
  neeldhaaga: {
    name: 'Neel Dhaaga',
    category: 'fashion',
    logo: ['blockPrint', 'indigo'],
    joinedDaysAgo: 60.6,
    office: agencyOffice,
  },
  kesarkumud: {
    name: 'Kesar Kumud',
    category: 'beauty',
    logo: ['lotus', 'rose'],
    joinedDaysAgo: 59.7,
    office: agencyOffice,
  },
  teelatrails: {
    name: 'Teela Trails',
    category: 'travel',
    logo: ['peaks', 'pine'],
    joinedDaysAgo: 55.4,
    office: agencyOffice,
  },
  dhunvo: {
    name: 'Dhunvo Audio',
    category: 'tech',
    logo: ['wave', 'slate'],
    joinedDaysAgo: 57.8,
    office: office(
      '+919000020001',
      'Dhunvo Electronics Pvt Ltd',
      '41 Echo Street, HSR Layout, Bengaluru 560102',
      '29',
    ),
  },
  dandbaithak: {
    name: 'Dand Baithak',
    category: 'fitness',
    logo: ['kettlebell', 'teal'],
    joinedDaysAgo: 50.5,
    office: office(
      '+919000020002',
      'Dand Baithak Fitness LLP',
      '9 Akhara Marg, Saket, New Delhi 110017',
      '07',
    ),
  },
  gullakmitra: {
    name: 'गुल्लक मित्र',
    category: 'finance',
    logo: ['coinPot', 'haldi'],
    joinedDaysAgo: 44.3,
    office: {
      phone: '+919000020003',
      legalName: 'गुल्लक मित्र सेवाएँ',
      address: '23 बचत मार्ग, गोमती नगर, लखनऊ 226010',
      state: '09',
    },
  },
  chhajja: {
    name: 'Chhajja Home',
    category: 'lifestyle',
    logo: ['arch', 'clay'],
    joinedDaysAgo: 47.6,
    office: office(
      '+919000020004',
      'Chhajja Crafts Pvt Ltd',
      '5 Jharokha Road, C Scheme, Jaipur 302001',
      '08',
    ),
  },
  gotiwala: {
    name: 'Gotiwala Games',
    category: 'gaming',
    logo: ['die', 'plum'],
    joinedDaysAgo: 33.4,
    office: office(
      '+919000020005',
      'Gotiwala Studios Pvt Ltd',
      '66 Pixel Park, Madhapur, Hyderabad 500081',
      '36',
    ),
  },
  glowjhat: {
    name: 'GlowJhat',
    category: 'beauty',
    logo: ['spark', 'plum'],
    joinedDaysAgo: 9.5,
    review: {
      rejectedBecause:
        'The website does not name the company that holds this GSTIN. Add its legal name and address there, then send this again.',
    },
    office: office('+919000020006', 'Jhatpat Traders', '112 Market Yard, Surat 395003', '24'),
  },
  nanhakhargosh: {
    name: 'Nanha Khargosh',
    category: 'parenting',
    logo: ['rabbit', 'teal'],
    joinedDaysAgo: 2.6,
    review: 'pending',
    office: office(
      '+919000020007',
      'Nanha Khargosh Toys LLP',
      '3 Lullaby Lane, Baner, Pune 411045',
      '27',
    ),
  },
  aksharadda: {
    name: 'अक्षर अड्डा',
    category: 'education',
    logo: ['book', 'indigo'],
    joinedDaysAgo: 0.7,
    review: 'pending',
    office: office(
      '+919000020008',
      'Akshar Adda Learning Pvt Ltd',
      '14 Pustak Path, Boring Road, Patna 800001',
      '10',
    ),
  },
} satisfies Record<string, SampleBrand>;

export type BrandKey = keyof typeof brands;
