import type { Place } from '@/domain/places';

type PlaceRow = [name: string, addressLine: string, lat: number, lon: number];

const PLACE_ROWS: PlaceRow[] = [
  ['Lisbon', 'Lisbon, Portugal', 38.7223, -9.1393],
  ['Belém Tower', 'Avenida Brasília\n1400-038 Lisbon, Portugal', 38.6916, -9.216],
  ['Paris', 'Île-de-France, France', 48.8566, 2.3522],
  ['Paris', 'Texas, United States', 33.6609, -95.5555],
  ['Eiffel Tower', '5 Avenue Anatole France\n75007 Paris, France', 48.8584, 2.2945],
  ['10 Downing Street', 'London SW1A 2AA, United Kingdom', 51.5034, -0.1276],
  ['Royal Observatory', 'Blackheath Avenue\nLondon SE10 8XJ, United Kingdom', 51.4779, -0.0015],
  ['Tower Bridge', 'Tower Bridge Road\nLondon SE1 2UP, United Kingdom', 51.5055, -0.0754],
  ['Stonehenge', 'Wiltshire, England, United Kingdom', 51.1789, -1.8262],
  ['Ben Nevis', 'Highland, Scotland, United Kingdom', 56.7969, -5.0036],
  [
    'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    'Isle of Anglesey, Wales, United Kingdom',
    53.2212,
    -4.2096,
  ],
  ['Brandenburg Gate', 'Pariser Platz\n10117 Berlin, Germany', 52.5163, 13.3777],
  ['Zürich', 'Zürich, Switzerland', 47.3769, 8.5417],
  ['Ακρόπολη Αθηνών', 'Athens, Greece', 37.9715, 23.7257],
  ['Reykjavík', 'Capital Region, Iceland', 64.1466, -21.9426],
  ['Empire State Building', '350 Fifth Avenue\nNew York 10118, United States', 40.7484, -73.9857],
  ['Statue of Liberty', 'Liberty Island\nNew York 10004, United States', 40.6892, -74.0445],
  ['Golden Gate Bridge', 'San Francisco, California, United States', 37.8199, -122.4783],
  ['1600 Pennsylvania Avenue NW', 'Washington 20500, United States', 38.8977, -77.0365],
  ['Space Needle', '400 Broad Street\nSeattle 98109, United States', 47.6205, -122.3493],
  ['Grand Canyon Village', 'Arizona, United States', 36.0544, -112.1401],
  ['Mauna Kea', 'Hawaii, United States', 19.8207, -155.4681],
  ['CN Tower', '290 Bremner Boulevard\nToronto, Ontario, Canada', 43.6426, -79.3871],
  ['Chichén Itzá', 'Yucatán, Mexico', 20.6843, -88.5678],
  ['São Paulo', 'São Paulo, Brazil', -23.5505, -46.6333],
  ['Machu Picchu', 'Cusco, Peru', -13.1631, -72.545],
  ['Ushuaia', 'Tierra del Fuego, Argentina', -54.8019, -68.303],
  ['أهرامات الجيزة', 'Giza, Egypt', 29.9792, 31.1342],
  ['Kilimanjaro', 'Kilimanjaro Region, Tanzania', -3.0674, 37.3556],
  ['Table Mountain', 'Cape Town, South Africa', -33.9628, 18.4098],
  ['Burj Khalifa', 'Dubai, United Arab Emirates', 25.1972, 55.2744],
  ['Taj Mahal', 'Agra, Uttar Pradesh 282001, India', 27.1751, 78.0421],
  ['Mount Everest', 'Solukhumbu, Nepal', 27.9881, 86.925],
  ['東京タワー', '芝公園四丁目\n105-0011 Tokyo, Japan', 35.6586, 139.7454],
  ['Sydney Opera House', 'Bennelong Point\nSydney 2000, Australia', -33.8568, 151.2153],
  ['Uluru', 'Northern Territory, Australia', -25.3444, 131.0369],
  ['Suva', 'Central Division, Fiji', -18.1416, 178.4419],
  ['Amundsen–Scott South Pole Station', '', -90, 0],
];

const SHARED_BUILDING = {
  providerId: 'way1',
  addressLine: '1100-053 Lisbon, Portugal',
  lat: 38.7089,
  lon: -9.1369,
};

/** Sample data with approximate coordinates and invented provider IDs. */
export const SAMPLE_PLACES: readonly Place[] = [
  ...PLACE_ROWS.map(([name, addressLine, lat, lon], index) => ({
    providerId: `node${index + 1}`,
    name,
    addressLine,
    lat,
    lon,
  })),
  { ...SHARED_BUILDING, name: 'Rua Augusta 24' },
  { ...SHARED_BUILDING, name: 'Rua Augusta 26' },
];
