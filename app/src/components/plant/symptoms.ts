import type {Category} from '@mmt/domain';
import {capitalized} from '@/format/words';

/** Common symptoms, each with the category that it suggests. */
export const SYMPTOMS = new Map<string, Category>([
  ['Won’t start', 'electrical'],
  ['Unusual noise', 'mechanical'],
  ['Leaking', 'hydraulic'],
  ['Jammed', 'mechanical'],
  ['Overheating', 'other'],
  ['Vibration', 'mechanical'],
  ['Error on display', 'electrical'],
  ['Low pressure', 'hydraulic'],
]);

type Problem = {title: string; category: Category};

const phrasesOf = (title: string): string[] =>
  title.trim().replace(/[,.]$/, '').split(', ').filter(Boolean);

/** A typed phrase as the list would spell it. */
const asListed = (phrase: string): string => capitalized(phrase.toLowerCase().replace("'", '’'));

const suggestedBy = (phrases: string[]): Category =>
  phrases.map(phrase => SYMPTOMS.get(asListed(phrase))).find(Boolean) ?? 'other';

export const namesSymptom = (title: string, symptom: string): boolean =>
  phrasesOf(title).map(asListed).includes(symptom);

/** Adds a symptom to the title, or takes it out again. A category chosen by hand stays. */
export function toggleSymptom({title, category}: Problem, symptom: string): Problem {
  const before = phrasesOf(title);
  const after = namesSymptom(title, symptom)
    ? before.filter(phrase => asListed(phrase) !== symptom)
    : [...before, symptom.toLowerCase()];
  const text = after.join(', ');
  return {
    title: SYMPTOMS.has(asListed(after[0] ?? '')) ? capitalized(text) : text,
    category: category === suggestedBy(before) ? suggestedBy(after) : category,
  };
}
