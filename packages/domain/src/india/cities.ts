import type { Language } from '../product';

/** Each city's name, then its name in Hindi, then other ways in which people write it. */
const spellings: readonly (readonly [name: string, hindi: string, ...others: string[]])[] = [
  ['Mumbai', 'मुंबई', 'Bombay', 'मुम्बई', 'बंबई'],
  ['Delhi', 'दिल्ली', 'New Delhi', 'नई दिल्ली', 'Dilli'],
  ['Bengaluru', 'बेंगलुरु', 'Bangalore', 'Banglore', 'Bengalooru', 'बैंगलोर', 'बेंगलूरु', 'बंगलौर'],
  ['Hyderabad', 'हैदराबाद'],
  ['Chennai', 'चेन्नई', 'Madras'],
  ['Kolkata', 'कोलकाता', 'Calcutta', 'कलकत्ता'],
  ['Pune', 'पुणे', 'Poona'],
  ['Ahmedabad', 'अहमदाबाद', 'Amdavad'],
  ['Jaipur', 'जयपुर'],
  ['Lucknow', 'लखनऊ'],
  ['Gurugram', 'गुरुग्राम', 'Gurgaon', 'गुड़गांव', 'गुड़गाँव'],
  ['Noida', 'नोएडा'],
  ['Navi Mumbai', 'नवी मुंबई'],
  ['Chandigarh', 'चंडीगढ़'],
  ['Indore', 'इंदौर'],
  ['Bhopal', 'भोपाल'],
  ['Patna', 'पटना'],
  ['Kanpur', 'कानपुर'],
  ['Nagpur', 'नागपुर'],
  ['Surat', 'सूरत'],
  ['Agra', 'आगरा'],
  ['Ranchi', 'रांची', 'राँची'],
  ['Raipur', 'रायपुर'],
  ['Dehradun', 'देहरादून'],
  ['Guwahati', 'गुवाहाटी', 'Gauhati'],
  ['Prayagraj', 'प्रयागराज', 'Allahabad', 'इलाहाबाद'],
  ['Varanasi', 'वाराणसी', 'Benares', 'Banaras', 'बनारस'],
  ['Vadodara', 'वडोदरा', 'Baroda'],
  ['Kochi', 'कोच्चि', 'Cochin'],
  ['Thiruvananthapuram', 'तिरुवनंतपुरम', 'Trivandrum'],
  ['Mysuru', 'मैसूरु', 'Mysore', 'मैसूर'],
  ['Mangaluru', 'मंगलुरु', 'Mangalore'],
  ['Visakhapatnam', 'विशाखापत्तनम', 'Vizag'],
  ['Puducherry', 'पुडुचेरी', 'Pondicherry'],
];

const fold = (spelling: string): string => spelling.normalize('NFKC').toLowerCase();

const nameBySpelling = new Map(
  spellings.flatMap((city) => city.map((spelling) => [fold(spelling), city[0]] as const)),
);
const hindiByName = new Map(spellings.map(([name, hindi]) => [name, hindi]));

export const knownCities: readonly string[] = spellings.map(([name]) => name);

export function knownCity(spelling: string): string | undefined {
  return nameBySpelling.get(fold(spelling));
}

export function cityName(city: string, language: Language): string {
  return language === 'hi' ? (hindiByName.get(city) ?? city) : city;
}
