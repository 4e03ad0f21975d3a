import type { Knex } from 'knex';

// Mostly model-labelled, and not the JSE register: docs/market-data.md states the provenance.
// prettier-ignore
const siloNamesByRegion = {
  'Free State': [
    'Afrikaskop', 'Allanridge', 'Arlington', 'Ascent', 'Bethlehem', 'Bothaville', 'Brandfort', 'Bultfontein',
    'Clocolan', 'Daniëlsrus', 'De Brug', 'Ficksburg', 'Fouriesburg', 'Frankfort', 'Harrismith', 'Heilbron',
    'Hennenman', 'Hertzogville', 'Heuningspruit', 'Hoopstad', 'Jim Fouché', 'Kaallaagte', 'Koppies', 'Kransfontein',
    'Kroonstad', 'Losdoorns', 'Marquard', 'Marseilles', 'Memel', 'Mirage', 'Modderpoort', 'Odendaalsrus',
    'Petrus Steyn', 'Reitz', 'Rooiwal', 'Schoonspruit', 'Schuttesdraai', 'Senekal', 'Slabberts', 'Steynsrus',
    'Theunissen', 'Tierfontein', 'Tweeling', 'Tweespruit', 'Vierfontein', 'Viljoenskroon', 'Villiers', 'Vrede',
    'Vredefort', 'Warden', 'Weiveld', 'Welgeleë', 'Wesselsbron', 'Westminster', 'Willemsrus', 'Winburg', 'Windfield',
    'Wolwehoek',
  ],
  'Gauteng': [
    'Bronkhorstspruit', 'Nigel', 'Oberholzer', 'Raathsvlei',
  ],
  'KwaZulu-Natal': [
    'Bergville', 'Bloedrivier', 'Dannhauser', 'Dundee', 'Paulpietersburg', 'Vryheid', 'Winterton',
  ],
  'Limpopo': [
    'Bela-Bela', 'Mookgophong', 'Roedtan', 'Settlers',
  ],
  'Mpumalanga': [
    'Amersfoort', 'Balfour', 'Bethal', 'Carolina', 'Davel', 'Ermelo', 'Kendal', 'Kinross', 'Leslie', 'Middelburg',
    'Mkhondo (Piet Retief)', 'Morgenzon', 'Ogies', 'Panbult', 'Standerton', 'Trichardt',
  ],
  'North West': [
    'Amalia', 'Barberspan', 'Biesiesvlei', 'Bloemhof', 'Boons', 'Brits', 'Buckingham', 'Christiana', 'Coligny',
    'Delareyville', 'Derby', 'Gerdau', 'Hartbeesfontein', 'Koster', 'Leeudoringstad', 'Lichtenburg', 'Makwassie',
    'Mareetsane', 'Migdol', 'Ottosdal', 'Potchefstroom', 'Sannieshof', 'Schweizer-Reneke', 'Ventersdorp', 'Vermaas',
    'Vryburg', 'Wolmaransstad',
  ],
  'Northern Cape': [
    'Douglas', 'Hartswater', 'Jan Kempdorp', 'Modderrivier', 'Prieska',
  ],
  'Western Cape': [
    'Bredasdorp', 'Caledon', 'Darling', 'Heidelberg', 'Malmesbury', 'Moorreesburg', 'Piketberg', 'Porterville',
    'Swellendam',
  ],
};

/** Local to this migration, whose ids must never change: farmers' records refer to them. */
function toSiloId(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z -]/g, '')
    .replaceAll(' ', '-');
}

export const starterSilos = Object.entries(siloNamesByRegion).flatMap(([region, names]) =>
  names.map((name) => ({ id: toSiloId(name), name, region })),
);

export async function up(knex: Knex): Promise<void> {
  await knex('silos').insert(starterSilos);
}

export async function down(knex: Knex): Promise<void> {
  const siloIds = starterSilos.map(({ id }) => id);
  await knex('silos').whereIn('id', siloIds).delete();
}
