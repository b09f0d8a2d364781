// Every firm here is invented. No Indian mobile number starts with 5, so none of these rings anyone.
export const COMPANY_PROFILES = [
  {
    name: 'Sahyadri Roadlines',
    gstin: '27AAAAA0000A1Z5',
    pan: 'AAAAA0000A',
    address: 'Plot 14, Transport Nagar\nNigdi, Pune 411044\nMaharashtra',
    phone: '+91 55501 00100',
    email: 'office@sahyadri-roadlines.example',
    fy_start_month: 4,
  },
  {
    name: 'Tapi Bulk Carriers',
    gstin: '27BBBBB0000B1Z5',
    pan: 'BBBBB0000B',
    address: 'Gala 6, MIDC Truck Terminal\nAjanta Road, Jalgaon 425003\nMaharashtra',
    phone: '+91 55501 00200',
    email: 'accounts@tapi-bulk.example',
    fy_start_month: 4,
  },
  {
    name: 'Vidarbha Freight Movers',
    gstin: null,
    pan: null,
    address: 'Shop 3, Wadi Naka\nAmravati Road, Nagpur 440023\nMaharashtra',
    phone: '+91 55501 00300',
    email: 'hello@vidarbha-freight.example',
    fy_start_month: 4,
  },
];

const list = (text) => text.split(/,\s+/);

export const BRANDS = list(`Konkan, Deccan, Godavari, Sinhagad, Koyna, Ajanta, Panchganga, Jai Malhar, Om Sai,
  Raigad, Bhima, Varna, Shivneri, Indrayani, Kalsubai, Purna, Torna, Girna, Manjara, Pravara, Lonar`);

/** What a customer calls itself, and what it has carried. */
export const TRADES = [
  ['Cement', 'Cement'],
  ['Steels', 'Steel coils'],
  ['Sugar Mills', 'Sugar'],
  ['Agro Foods', 'Soya meal'],
  ['Fertilisers', 'Urea'],
  ['Minerals', 'Bauxite'],
  ['Infra Projects', 'Crushed stone'],
  ['Paper Mills', 'Paper reels'],
];

export const CARRIERS = list('Transport, Carriers, Roadways, Tippers, Logistics');

export const TOWNS = list(`Mumbai, Nashik, Kolhapur, Solapur, Satara, Sangli, Ratnagiri, Ahilyanagar, Latur,
  Nagpur, Dhule, Nanded, Akola, Bhiwandi, Panvel, Baramati, Karad, Chiplun, Jalna, Amravati, Belagavi, Hubballi,
  Vapi, Surat, Indore, Hyderabad, Panaji, Vadodara, Kalaburagi, Raipur`);

export const PUMPS = list(`Highway Fuels, Satara Auto Centre, Expressway Petroleum, Ghat Road Service Station,
  Chakan Diesel Point, Kisan Fuel Stop, Bypass Filling Station, Nashik Phata Fuels`);

export const REGISTRARS = list('MH 12, MH 14, MH 09, KA 22, MH 11, MH 19, GJ 15');
export const SERIES = list('AB, GD, EM, CK, QW, LT, HN, RS, BX, FY, JP');
