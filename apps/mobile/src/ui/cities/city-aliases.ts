/**
 * The other names that people type: English, local and former ones. The list itself has one name
 * for each place. A key stands for the most populous place of that name.
 */
// prettier-ignore
export const CITY_ALIASES: Record<string, string[]> = {
  // East and South-East Asia
  Beijing: ['Peking'], Chongqing: ['Chungking'], Fuzhou: ['Foochow'], Guangzhou: ['Canton'],
  Nanjing: ['Nanking'], Qingdao: ['Tsingtao'], Shantou: ['Swatow'], Tianjin: ['Tientsin'],
  Xiamen: ['Amoy'], Busan: ['Pusan'], 'Ho Chi Minh City': ['Saigon'], Yangon: ['Rangoon'],
  Denpasar: ['Bali'], 'Kuala Lumpur': ['KL'],

  // South and West Asia
  Mumbai: ['Bombay'], Kolkata: ['Calcutta'], Chennai: ['Madras'], Bengaluru: ['Bangalore'],
  Pune: ['Poona'], Varanasi: ['Benares'], Cochin: ['Kochi'], Thiruvananthapuram: ['Trivandrum'],
  Vadodara: ['Baroda'], Mysore: ['Mysuru'], Puducherry: ['Pondicherry'], Allahābād: ['Prayagraj'],
  Gurgaon: ['Gurugram'], Kozhikode: ['Calicut'], Mangalore: ['Mangaluru'], Dhaka: ['Dacca'],
  Chittagong: ['Chattogram'], Tehran: ['Teheran'], Mecca: ['Makkah'], 'Nur-Sultan': ['Astana'],
  Almaty: ['Alma-Ata'],

  // Europe
  Köln: ['Cologne'], Munich: ['München'], Nürnberg: ['Nuremberg'], Hannover: ['Hanover'],
  Braunschweig: ['Brunswick'], Vienna: ['Wien'], Genève: ['Geneva', 'Genf'], Bern: ['Berne'],
  Basel: ['Basle'], Brussels: ['Bruxelles'], Gent: ['Ghent'], Brugge: ['Bruges'],
  'The Hague': ['Den Haag'], Marseille: ['Marseilles'], Lyon: ['Lyons'], Dunkerque: ['Dunkirk'],
  Rome: ['Roma'], Milan: ['Milano'], Naples: ['Napoli'], Turin: ['Torino'], Florence: ['Firenze'],
  Venice: ['Venezia'], Genoa: ['Genova'], Padova: ['Padua'], Lisbon: ['Lisboa'], Porto: ['Oporto'],
  Sevilla: ['Seville'], Zaragoza: ['Saragossa'], Palma: ['Majorca', 'Mallorca'],
  Athens: ['Athina'], Thessaloníki: ['Salonika'], Copenhagen: ['København'],
  Göteborg: ['Gothenburg'], Prague: ['Praha'], Warsaw: ['Warszawa'], Kraków: ['Cracow'],
  Bucharest: ['București'], Belgrade: ['Beograd'], Kyiv: ['Kiev'], Kharkiv: ['Kharkov'],
  Lviv: ['Lvov'], Moscow: ['Moskva'], 'Saint Petersburg': ['Leningrad'],

  // Africa and the Americas
  Marrakesh: ['Marrakech'], 'Port Elizabeth': ['Gqeberha'], 'New York City': ['NYC'],
  Québec: ['Quebec City'], 'Mexico City': ['Ciudad de México', 'CDMX'], Havana: ['La Habana'],
};
