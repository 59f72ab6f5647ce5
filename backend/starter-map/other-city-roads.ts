import type { RoadsByKind } from './road-source';

/**
 * Each city at the end of a highway has just enough roads to reach its centre, main station and
 * airport.
 */
export const OTHER_CITY_ROADS: RoadsByKind = {
  trunk: {
    'Mysuru Ring Road': `mysuruRing 12.335,76.690 12.305,76.700 12.272,76.665 12.272,76.625 12.300,76.598
      hinkal 12.355,76.620 mysuruRing`,
    // Chennai
    'Poonamallee High Road':
      'poonamallee 13.061,80.160 koyambedu 13.075,80.230 13.080,80.260 chennaiCentral parrys',
    'Jawaharlal Nehru Salai': 'koyambedu 13.067,80.208 13.050,80.212 13.030,80.208 kathipara',
    'GST Road': 'kathipara 12.994,80.185 12.981,80.165 12.950,80.140 12.925,80.117',
    // Hyderabad
    'PV Narasimha Rao Expressway':
      'aramghar 17.350,78.422 17.375,78.430 mehdipatnam 17.402,78.452 lakdikapul',
    'Shamshabad Airport Road': 'shamshabad 17.243,78.400 17.236,78.429',
    // Mangaluru
    'Kochi–Panvel Highway':
      '12.820,74.860 pumpwell 12.888,74.858 kottara 12.950,74.815 13.005,74.795',
    // Mumbai
    'Dr Ambedkar Road': 'sion dadar 18.995,72.837 18.970,72.832 csmt 18.922,72.833',
    'Western Express Highway':
      'sion kalanagar 19.092,72.852 19.118,72.856 19.170,72.859 19.230,72.863',
    // Delhi
    'Mahatma Gandhi Marg': `dhaulaKuan 28.575,77.180 aiims 28.565,77.235 ashramChowk 28.592,77.256
      28.628,77.248 28.668,77.232`,
  },
  primary: {
    // Mysuru
    'Sayyaji Rao Road':
      'mysuruRing 12.330,76.655 12.318,76.650 mysuruCentre 12.298,76.660 12.272,76.665 12.230,76.655',
    'Hunsur Road': 'mysuruCentre 12.315,76.644 12.316,76.625 hinkal',
    // Chennai
    'Anna Salai': 'chennaiCentral 13.066,80.268 gemini 13.035,80.243 13.020,80.225 kathipara',
    'Kamarajar Salai': 'parrys 13.062,80.284 13.035,80.278 13.018,80.265 adyar',
    'Sardar Patel Road': 'kathipara 13.011,80.225 13.007,80.243 adyar',
    'Rajiv Gandhi Salai': 'adyar 12.985,80.251 12.945,80.238 12.901,80.228',
    // Hyderabad
    'Charminar Road': 'aramghar 17.345,78.455 17.362,78.474 17.382,78.478 17.393,78.471 lakdikapul',
    'Begumpet Road': 'lakdikapul 17.414,78.459 punjagutta 17.443,78.463 17.443,78.487 secunderabad',
    'Jubilee Hills Road': 'punjagutta 17.425,78.425 17.437,78.400 17.450,78.381 gachibowli',
    'Old Mumbai Highway': 'mehdipatnam 17.400,78.412 17.420,78.383 gachibowli',
    // Mangaluru
    'Balmatta Road': 'padil pumpwell 12.872,74.852 hampankatta',
    'KS Rao Road': 'hampankatta 12.885,74.840 12.898,74.837 kottara',
    'Bajpe Road': '12.888,74.858 12.922,74.860 12.940,74.872 12.955,74.885',
    // Pune
    'Satara Road': 'katraj 18.458,73.858 18.480,73.857 swargate 18.518,73.855 puneShivajinagar',
    'Ganeshkhind Road':
      'puneShivajinagar 18.542,73.828 18.565,73.810 18.585,73.780 wakad 18.591,73.738',
    'Nagar Road': 'puneShivajinagar 18.528,73.874 18.545,73.886 18.560,73.908 18.579,73.909',
    'Paud Road': 'chandniChowk 18.507,73.808 18.513,73.838 swargate',
    // Mumbai
    'Bandra Kurla Complex Road':
      'kalanagar 19.060,72.858 19.070,72.870 19.097,72.874 19.120,72.905',
    // Delhi
    'Sardar Patel Marg': 'dhaulaKuan 28.605,77.188 28.624,77.202 connaughtPlace',
    'Kasturba Gandhi Marg': 'connaughtPlace 28.622,77.226 indiaGate 28.594,77.244 ashramChowk',
    'Aurobindo Marg': 'indiaGate 28.595,77.212 aiims 28.545,77.202 28.524,77.190',
    'Chelmsford Road': 'connaughtPlace 28.643,77.219 28.658,77.222 28.668,77.232',
    'Delhi Airport Road': 'mahipalpur 28.548,77.104 28.555,77.087',
    // Jaipur
    'MI Road': 'jaipurCentre 26.918,75.802 26.920,75.788',
    'Tonk Road': 'jaipurCentre 26.890,75.807 26.855,75.797 26.828,75.803',
    // Agra
    'Yamuna Kinara Road': 'agraCentre 27.182,78.024 27.166,78.037 27.160,78.050',
    'Mall Road': '27.166,78.037 27.160,78.012 27.158,77.991',
    // A car may not stop on an expressway, so each town beside one has a road of its own.
    'Lonavala Bazaar Road': '18.752,73.405 18.755,73.411',
    'Panvel Station Road': '18.990,73.128 18.990,73.110',
    'Dadri Road': '28.568,77.323 28.576,77.333',
    'Surajpur Road': '28.465,77.503 28.479,77.513',
  },
};
