import type { Language } from '@/lib/i18n/languages';

/** The first matching pattern is replaced. */
const FRENCH_PREPOSITION_RULES: [pattern: RegExp, replacement: string][] = [
  [/^Les /, 'des '],
  [/^Le /, 'du '],
  [/^(Chalets|Granges|Gorges|Lacs|Rochers|Aiguilles) /, 'des $&'],
  [/^(Chalet|Col|Crêt|Dôme|Lac|Mont|Pas|Pic|Puy|Refuge|Roc|Rocher|Signal|Sommet) /, 'du $&'],
  [/^(Brèche|Cabane|Cime|Crête|Croix|Dent|Montagne|Pointe|Roche|Tête) /, 'de la $&'],
  [/^(Abri|Aiguille|Étang) /, 'de l’$&'],
  [/^[AEIOUÂÉÈÊÎŒ]/, 'd’$&'],
];

/**
 * The form of `name` that follows "Autour" or a distance. In French it includes the preposition,
 * which contracts with the name: "de Valcroze", "d’Annecy", "du Bessay".
 */
export function inflectPlaceName(name: string, language: Language): string {
  if (language !== 'fr') return name;
  const rule = FRENCH_PREPOSITION_RULES.find(([pattern]) => pattern.test(name));
  return rule ? name.replace(...rule) : `de ${name}`;
}
