/** Joins the labels that are present with a middle dot: "Randonnée · Boucle". */
export function joinLabels(labels: readonly (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}
