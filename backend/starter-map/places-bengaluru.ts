import type { PlaceRow } from './places-rows';

export const localities: PlaceRow[] = [
  ['Adugodi', 12.943, 77.61, 'आडुगोडी'],
  ['Ashok Nagar', 12.971, 77.607, 'अशोक नगर'],
  ['Banashankari', 12.925, 77.56, 'BSK', 'बनशंकरी', 'ಬನಶಂಕರಿ'],
  ['Banaswadi', 13.014, 77.652, 'बानसवाड़ी'],
  ['Basavanagudi', 12.942, 77.574, 'बसवनगुडी', 'ಬಸವನಗುಡಿ'],
  ['Basaveshwaranagar', 12.992, 77.539, 'बसवेश्वरनगर'],
  ['Bellandur', 12.928, 77.676, 'बेलंदूर', 'ಬೆಳ್ಳಂದೂರು'],
  ['Bommanahalli', 12.906, 77.628, 'बोम्मनहल्ली'],
  ['Bommasandra', 12.817, 77.69, 'बोम्मसंद्रा'],
  ['Brookefield', 12.966, 77.718, 'ब्रुकफील्ड'],
  ['BTM Layout', 12.916, 77.61, 'बीटीएम लेआउट', 'ಬಿಟಿಎಂ ಲೇಔಟ್'],
  ['Chamarajpet', 12.958, 77.564, 'चामराजपेट'],
  ['CV Raman Nagar', 12.985, 77.663, 'सीवी रमन नगर'],
  ['Domlur', 12.961, 77.638, 'डोमलूर', 'ದೊಮ್ಮಲೂರು'],
  [
    'Electronic City',
    12.845,
    77.665,
    'Electronics City',
    'E City',
    'इलेक्ट्रॉनिक सिटी',
    'ಎಲೆಕ್ಟ್ರಾನಿಕ್ ಸಿಟಿ',
  ],
  ['Frazer Town', 12.998, 77.614, 'Pulakeshi Nagar', 'फ्रेज़र टाउन'],
  ['Gottigere', 12.856, 77.588, 'गोट्टिगेरे'],
  ['Hebbal', 13.038, 77.592, 'हेब्बल', 'ಹೆಬ್ಬಾಳ'],
  ['Hennur', 13.035, 77.64, 'हेन्नूर'],
  ['Hoodi', 12.992, 77.716, 'हूडी'],
  ['HSR Layout', 12.912, 77.639, 'एचएसआर लेआउट', 'ಎಚ್ಎಸ್ಆರ್ ಲೇಔಟ್'],
  ['Hulimavu', 12.879, 77.601, 'हुलिमावु'],
  ['Indiranagar', 12.973, 77.641, 'Indira Nagar', 'इंदिरानगर', 'ಇಂದಿರಾನಗರ'],
  ['Jakkur', 13.078, 77.606, 'जक्कूर'],
  ['Jalahalli', 13.046, 77.548, 'जालहल्ली'],
  ['Jayanagar', 12.929, 77.583, 'जयनगर', 'ಜಯನಗರ'],
  ['JP Nagar', 12.908, 77.586, 'Jayaprakash Nagar', 'जेपी नगर', 'ಜೆಪಿ ನಗರ'],
  ['Kadugodi', 12.998, 77.761, 'काडुगोडी'],
  ['Kalyan Nagar', 13.024, 77.64, 'कल्याण नगर'],
  ['Kengeri', 12.914, 77.484, 'केंगेरी', 'ಕೆಂಗೇರಿ'],
  ['Konanakunte', 12.886, 77.568, 'कोननकुंटे'],
  ['Koramangala', 12.935, 77.624, 'कोरमंगला', 'ಕೋರಮಂಗಲ'],
  ['KR Puram', 13.007, 77.695, 'Krishnarajapuram', 'केआर पुरम', 'ಕೃಷ್ಣರಾಜಪುರ'],
  ['Madiwala', 12.922, 77.618, 'मडिवाला'],
  ['Mahadevapura', 12.991, 77.689, 'महादेवपुरा'],
  ['Majestic', 12.977, 77.573, 'Gandhi Nagar', 'मैजेस्टिक', 'ಮೆಜೆಸ್ಟಿಕ್'],
  ['Malleshwaram', 13.003, 77.57, 'Malleswaram', 'मल्लेश्वरम', 'ಮಲ್ಲೇಶ್ವರಂ'],
  ['Marathahalli', 12.956, 77.7, 'मराठाहल्ली', 'ಮಾರತ್ತಹಳ್ಳಿ'],
  ['Mathikere', 13.033, 77.561, 'मत्तिकेरे'],
  ['Murugeshpalya', 12.958, 77.655, 'मुरुगेशपाल्या'],
  ['Nagarbhavi', 12.96, 77.513, 'नागरभावी'],
  ['Nagawara', 13.042, 77.624, 'Nagavara', 'नागवारा'],
  ['Peenya', 13.032, 77.526, 'पीन्या', 'ಪೀಣ್ಯ'],
  ['Rajajinagar', 12.991, 77.554, 'राजाजीनगर', 'ರಾಜಾಜಿನಗರ'],
  ['Rajarajeshwari Nagar', 12.927, 77.517, 'RR Nagar', 'राजराजेश्वरी नगर'],
  ['RT Nagar', 13.022, 77.595, 'आरटी नगर'],
  ['Sadashivanagar', 13.008, 77.58, 'सदाशिवनगर'],
  ['Sahakara Nagar', 13.062, 77.587, 'सहकार नगर'],
  ['Shanti Nagar', 12.956, 77.598, 'Shanthinagar', 'शांति नगर'],
  ['Shivajinagar', 12.986, 77.604, 'शिवाजीनगर', 'ಶಿವಾಜಿನಗರ'],
  ['Ulsoor', 12.978, 77.625, 'Halasuru', 'अल्सूर', 'ಹಲಸೂರು'],
  ['Varthur', 12.941, 77.746, 'वर्तूर'],
  ['Vasanth Nagar', 12.991, 77.592, 'वसंत नगर'],
  ['Vijayanagar', 12.971, 77.537, 'विजयनगर', 'ವಿಜಯನಗರ'],
  ['Whitefield', 12.97, 77.75, 'व्हाइटफील्ड', 'ವೈಟ್‌ಫೀಲ್ಡ್'],
  ['Yelahanka', 13.101, 77.596, 'येलहंका', 'ಯಲಹಂಕ'],
  ['Yeshwanthpur', 13.022, 77.553, 'Yesvantpur', 'यशवंतपुर', 'ಯಶವಂತಪುರ'],
];

export const streets: PlaceRow[] = [
  ['100 Feet Road', 12.97, 77.641, 'Hundred Feet Road'],
  ['Bannerghatta Road', 12.9, 77.601, 'बन्नेरघट्टा रोड'],
  ['Brigade Road', 12.971, 77.607, 'ब्रिगेड रोड'],
  ['Church Street', 12.975, 77.604, 'चर्च स्ट्रीट'],
  ['Commercial Street', 12.982, 77.608, 'कमर्शियल स्ट्रीट'],
  ['Cunningham Road', 12.987, 77.595],
  ['MG Road', 12.975, 77.607, 'Mahatma Gandhi Road', 'एमजी रोड', 'ಎಂಜಿ ರಸ್ತೆ'],
  ['Old Airport Road', 12.959, 77.658, 'HAL Airport Road'],
  ['Residency Road', 12.969, 77.602],
  ['Sarjapur Road', 12.915, 77.676, 'सरजापुर रोड'],
];

export const stations: PlaceRow[] = [
  [
    'KSR Bengaluru City Railway Station',
    12.978,
    77.569,
    'Bangalore City Junction',
    'Krantivira Sangolli Rayanna',
    'SBC',
    'बेंगलुरु सिटी रेलवे स्टेशन',
  ],
  ['Bengaluru Cantonment Railway Station', 12.994, 77.598, 'Bangalore Cantt'],
  ['Yeshwanthpur Railway Station', 13.023, 77.551, 'Yesvantpur Junction', 'YPR'],
  ['KR Puram Railway Station', 13.001, 77.677, 'Krishnarajapuram Railway Station'],
  ['SMVT Railway Station', 13.001, 77.646, 'Sir M Visvesvaraya Terminal'],
];

export const busStations: PlaceRow[] = [
  ['Kempegowda Bus Station', 12.978, 77.572, 'Majestic Bus Stand', 'केम्पेगौड़ा बस स्टेशन'],
  ['Mysuru Road Satellite Bus Station', 12.954, 77.543, 'Mysore Road Bus Stand'],
  ['Shanti Nagar Bus Station', 12.954, 77.593],
];

export const metroStations: PlaceRow[] = [
  ['Baiyappanahalli Metro Station', 12.991, 77.652],
  ['Banashankari Metro Station', 12.915, 77.574],
  ['Indiranagar Metro Station', 12.978, 77.639],
  ['MG Road Metro Station', 12.976, 77.607],
  ['Trinity Metro Station', 12.973, 77.617],
];

export const techParks: PlaceRow[] = [
  ['Bagmane Tech Park', 12.98, 77.658],
  ['Cessna Business Park', 12.936, 77.694],
  ['Embassy Golf Links', 12.951, 77.643, 'EGL'],
  ['Embassy TechVillage', 12.93, 77.692, 'ETV'],
  ['Global Village Tech Park', 12.92, 77.5],
  ['Infosys Campus', 12.849, 77.665, 'इंफोसिस'],
  ['International Tech Park', 12.986, 77.736, 'ITPL', 'ITPB', 'आईटीपीएल'],
  ['Manyata Tech Park', 13.047, 77.621, 'Manyata Embassy Business Park', 'मान्यता टेक पार्क'],
  ['Prestige Tech Park', 12.942, 77.696],
  ['RMZ Ecospace', 12.926, 77.681],
  ['RMZ Ecoworld', 12.921, 77.685],
  ['Wipro Corporate Office', 12.912, 77.686],
  ['World Trade Center', 13.012, 77.556, 'WTC', 'Brigade Gateway'],
];

export const mallsAndMarkets: PlaceRow[] = [
  ['Garuda Mall', 12.97, 77.61],
  ['KR Market', 12.965, 77.577, 'City Market', 'केआर मार्केट'],
  ['Mantri Square Mall', 12.992, 77.571],
  ['Nexus Mall Koramangala', 12.935, 77.611, 'Forum Mall', 'फोरम मॉल'],
  ['Orion Mall', 13.011, 77.555, 'ओरायन मॉल'],
  ['Phoenix Mall of Asia', 13.071, 77.591],
  ['Phoenix Marketcity', 12.997, 77.696, 'Phoenix Mall', 'फीनिक्स मार्केटसिटी'],
  ['Royal Meenakshi Mall', 12.876, 77.596],
  ['UB City', 12.972, 77.596],
];

export const hospitals: PlaceRow[] = [
  ['Apollo Hospital', 12.896, 77.599, 'अपोलो अस्पताल'],
  ['Aster CMI Hospital', 13.054, 77.592],
  ['Fortis Hospital', 12.895, 77.598, 'फोर्टिस अस्पताल'],
  ['Jayadeva Hospital', 12.918, 77.599],
  ['Manipal Hospital', 12.959, 77.649, 'मणिपाल अस्पताल'],
  ['Narayana Health City', 12.809, 77.695, 'Narayana Hrudayalaya'],
  ['NIMHANS', 12.94, 77.596, 'निमहांस'],
  ['Ramaiah Memorial Hospital', 13.028, 77.57],
  ['Sakra World Hospital', 12.932, 77.685],
  ["St John's Hospital", 12.93, 77.619, "St John's Medical College"],
  ['Victoria Hospital', 12.963, 77.574],
];

export const campuses: PlaceRow[] = [
  ['Bangalore University', 12.945, 77.507, 'Jnana Bharathi'],
  ['Christ University', 12.935, 77.606],
  ['IIM Bangalore', 12.895, 77.601, 'IIMB', 'Indian Institute of Management'],
  ['Indian Institute of Science', 13.018, 77.567, 'IISc', 'Tata Institute'],
];

export const sights: PlaceRow[] = [
  ['Bengaluru Palace', 12.999, 77.592, 'Bangalore Palace', 'Palace Grounds'],
  ['Chinnaswamy Stadium', 12.979, 77.6, 'चिन्नास्वामी स्टेडियम'],
  ['Cubbon Park', 12.975, 77.593, 'कब्बन पार्क', 'ಕಬ್ಬನ್ ಪಾರ್ಕ್'],
  ['ISKCON Temple', 13.01, 77.551, 'इस्कॉन मंदिर'],
  ['Lalbagh Botanical Garden', 12.95, 77.585, 'लालबाग', 'ಲಾಲ್‌ಬಾಗ್'],
  ['Vidhana Soudha', 12.98, 77.591, 'विधान सौधा', 'ವಿಧಾನ ಸೌಧ'],
];

export const junctions: PlaceRow[] = [
  ['Mekhri Circle', 13.014, 77.584],
  ['Silk Board Junction', 12.917, 77.623, 'Central Silk Board', 'सिल्क बोर्ड'],
  ['Tin Factory', 12.997, 77.669, 'टिन फैक्ट्री'],
];
