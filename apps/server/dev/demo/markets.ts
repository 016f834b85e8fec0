export interface Market {
  cityId: number;
  currency: string;
  /** The typical rent of one bedroom, and the step that rents are rounded to, in minor units. */
  baseRent: number;
  rentStep: number;
  agentName: string;
  agentEmail: string;
  licenceRegion: string;
  /** Pairs of a district and one of its streets. `#` stands for the house number. */
  locations: [[string, string], ...[string, string][]];
}

export const berlinMarket: Market = {
  cityId: 2950159,
  currency: 'EUR',
  baseRent: 95_000,
  rentStep: 1000,
  agentName: 'Katrin Vogel',
  agentEmail: 'agent@example.com',
  licenceRegion: 'Berlin',
  locations: [
    ['Kreuzberg', 'Graefestraße #'],
    ['Neukölln', 'Weserstraße #'],
    ['Prenzlauer Berg', 'Rykestraße #'],
    ['Schöneberg', 'Akazienstraße #'],
  ],
};

export const otherMarkets: Market[] = [
  {
    cityId: 2267057,
    currency: 'EUR',
    baseRent: 105_000,
    rentStep: 2500,
    agentName: 'Inês Carvalho',
    agentEmail: 'lisbon@example.com',
    licenceRegion: 'Portugal',
    locations: [
      ['Graça', 'Rua da Graça #'],
      ['Campo de Ourique', 'Rua Ferreira Borges #'],
      ['Arroios', 'Rua Morais Soares #'],
    ],
  },
  {
    cityId: 3117735,
    currency: 'EUR',
    baseRent: 110_000,
    rentStep: 2500,
    agentName: 'Javier Ortega',
    agentEmail: 'madrid@example.com',
    licenceRegion: 'Comunidad de Madrid',
    locations: [
      ['Malasaña', 'Calle del Pez, #'],
      ['Chamberí', 'Calle de Ponzano, #'],
      ['Lavapiés', 'Calle de Argumosa, #'],
    ],
  },
  {
    cityId: 2643743,
    currency: 'GBP',
    baseRent: 175_000,
    rentStep: 2500,
    agentName: 'Priya Shah',
    agentEmail: 'london@example.com',
    licenceRegion: 'England',
    locations: [
      ['Hackney', '# Wilton Way'],
      ['Peckham', '# Bellenden Road'],
      ['Islington', '# Cross Street'],
    ],
  },
  {
    cityId: 4887398,
    currency: 'USD',
    baseRent: 180_000,
    rentStep: 2500,
    agentName: 'Marcus Bell',
    agentEmail: 'chicago@example.com',
    licenceRegion: 'Illinois',
    locations: [
      ['Logan Square', '26# N Kedzie Blvd'],
      ['Pilsen', '15# W 18th St'],
      ['Hyde Park', '13# E 53rd St'],
    ],
  },
  {
    cityId: 6167865,
    currency: 'CAD',
    baseRent: 220_000,
    rentStep: 2500,
    agentName: 'Claire Tremblay',
    agentEmail: 'toronto@example.com',
    licenceRegion: 'Ontario',
    locations: [
      ['The Annex', '# Brunswick Avenue'],
      ['Leslieville', '# Jones Avenue'],
      ['Parkdale', '# Sorauren Avenue'],
    ],
  },
  {
    cityId: 1850147,
    currency: 'JPY',
    baseRent: 135_000,
    rentStep: 1000,
    agentName: '佐藤 美咲',
    agentEmail: 'tokyo@example.com',
    licenceRegion: 'Tokyo',
    locations: [
      ['Meguro', '2-#-4 Nakameguro'],
      ['Setagaya', '3-#-8 Kitazawa'],
      ['Suginami', '4-#-1 Koenji-minami'],
    ],
  },
  {
    cityId: 2158177,
    currency: 'AUD',
    baseRent: 210_000,
    rentStep: 1000,
    agentName: 'Tom Nguyen',
    agentEmail: 'melbourne@example.com',
    licenceRegion: 'Victoria',
    locations: [
      ['Fitzroy', '# Gore Street'],
      ['Carlton', '# Drummond Street'],
      ['St Kilda', '# Acland Street'],
    ],
  },
];
