import { inflectPlaceName } from '../inflectPlaceName';

describe('inflectPlaceName', () => {
  it.each([
    ['Valcroze', 'de Valcroze'],
    ['Annecy', 'd’Annecy'],
    ['Évian-les-Bains', 'd’Évian-les-Bains'],
    ['Le Bessay', 'du Bessay'],
    ['Les Houches', 'des Houches'],
    ['La Clusaz', 'de La Clusaz'],
    ['Lac Noir', 'du Lac Noir'],
    ['Mont-Dauphin', 'de Mont-Dauphin'],
    ['Pointe Percée', 'de la Pointe Percée'],
    ['Aiguille Verte', 'de l’Aiguille Verte'],
    ['Chalets de Pralong', 'des Chalets de Pralong'],
  ])('turns %s into "%s" in French', (name, expected) => {
    expect(inflectPlaceName(name, 'fr')).toBe(expected);
  });

  it('leaves a name unchanged in English', () => {
    expect(inflectPlaceName('Les Houches', 'en')).toBe('Les Houches');
  });
});
