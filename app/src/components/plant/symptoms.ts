import type {Category} from '@mmt/domain';
import {capitalized} from '../../format/words';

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

const phrasesOf = (title: string): string[] => title.trim().split(', ').filter(Boolean);

const suggestedBy = ([first = '']: string[]): Category =>
  SYMPTOMS.get(capitalized(first)) ?? 'other';

export const namesSymptom = (title: string, symptom: string): boolean =>
  phrasesOf(title).map(capitalized).includes(symptom);

/** Adds a symptom to the title, or takes it out again. A category chosen by hand stays. */
export function toggleSymptom({title, category}: Problem, symptom: string): Problem {
  const before = phrasesOf(title);
  const after = namesSymptom(title, symptom)
    ? before.filter(phrase => capitalized(phrase) !== symptom)
    : [...before, symptom.toLowerCase()];
  const text = after.join(', ');
  return {
    title: SYMPTOMS.has(capitalized(after[0] ?? '')) ? capitalized(text) : text,
    category: category === suggestedBy(before) ? suggestedBy(after) : category,
  };
}
