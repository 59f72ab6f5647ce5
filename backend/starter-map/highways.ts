import type { RoadsByKind } from './road-source';

export const HIGHWAYS: RoadsByKind = {
  motorway: {
    // It passes Talegaon, Lonavala, Khopoli and Panvel.
    'Mumbai–Pune Expressway': `wakad 18.655,73.728 18.712,73.660 18.735,73.555 18.735,73.470 18.752,73.405
      18.770,73.355 18.795,73.300 18.860,73.225 18.930,73.165 18.990,73.128 kalamboli`,
    // It passes Noida, Greater Noida, Jewar and the turning for Mathura.
    'Yamuna Expressway': `ashramChowk 28.578,77.290 28.568,77.323 28.510,77.395 28.465,77.503 28.330,77.550
      28.130,77.570 27.930,77.640 27.720,77.730 27.540,77.770 27.380,77.940 27.250,78.070
      27.210,78.060 agraCentre`,
  },
  trunk: {
    // It passes Bidadi, Ramanagara, Channapatna, Maddur, Mandya and Srirangapatna.
    'Mysuru Highway': `niceMysuru 12.878,77.446 12.838,77.414 12.798,77.388 12.762,77.335
      12.724,77.280 12.688,77.245 12.652,77.205 12.622,77.130 12.586,77.048 12.560,76.970
      12.528,76.896 12.500,76.815 12.462,76.745 12.420,76.692 12.385,76.668 mysuruRing`,
    // It passes Shoolagiri, Krishnagiri, Vaniyambadi, Ambur, Vellore, Ranipet, Kanchipuram and
    // Sriperumbudur.
    'Chennai Highway': `hosur 12.705,77.910 12.665,78.010 12.610,78.120 12.532,78.212 12.542,78.357
      12.590,78.510 12.682,78.620 12.790,78.716 12.870,78.830 12.908,78.940 12.915,79.050
      12.930,79.135 12.938,79.240 12.920,79.333 12.910,79.460 12.872,79.600 12.843,79.705
      12.915,79.850 12.965,79.945 13.025,80.020 poonamallee`,
    // It passes Hoskote, Kolar and Mulbagal.
    'Kolar Highway':
      'hoskote 13.105,77.880 13.135,78.010 13.132,78.130 13.150,78.260 13.160,78.393',
    // It passes Devanahalli, Chikkaballapur, Bagepalli, Penukonda, Anantapur, Gooty, Dhone, Kurnool
    // and Jadcherla.
    'Hyderabad Highway': `trumpet 13.222,77.682 devanahalli 13.330,77.722 13.432,77.738 13.600,77.785
      13.783,77.788 13.930,77.690 14.082,77.606 14.280,77.615 14.480,77.620 14.680,77.590
      14.900,77.615 15.115,77.632 15.250,77.745 15.398,77.868 15.600,77.950 15.822,78.028
      16.020,77.960 16.205,77.995 16.380,77.945 16.560,77.990 16.765,78.140 17.070,78.210
      17.160,78.295 shamshabad 17.295,78.412 aramghar`,
    // It passes Kunigal, Channarayapatna, Hassan, Sakleshpur, the Shiradi ghat, Uppinangady and
    // Bantwal.
    'Mangaluru Highway': `nelamangala 13.075,77.300 13.060,77.180 13.020,77.030 12.975,76.860 12.962,76.740
      12.940,76.560 12.905,76.390 12.955,76.250 12.998,76.103 12.975,75.950 12.942,75.786
      12.915,75.755 12.885,75.735 12.895,75.700 12.855,75.675 12.870,75.635 12.835,75.605
      12.845,75.565 12.795,75.535 12.825,75.470 12.835,75.410 12.838,75.255 12.840,75.120
      12.882,75.035 12.872,74.950 padil`,
    // It passes Tumakuru, Sira, Chitradurga, Davanagere, Haveri, Hubballi, Dharwad, Belagavi,
    // Kolhapur and Satara.
    'Pune Highway': `nelamangala 13.160,77.320 13.228,77.242 13.290,77.175 tumakuru 13.520,77.010
      13.742,76.905 13.850,76.750 13.945,76.620 14.100,76.520 14.228,76.405 14.340,76.150
      14.458,75.920 14.505,75.800 14.618,75.632 14.792,75.402 14.992,75.225 15.180,75.150
      15.355,75.125 15.452,75.005 15.600,74.785 15.750,74.630 15.855,74.510 16.060,74.520
      16.262,74.482 16.402,74.380 16.575,74.312 16.702,74.246 16.950,74.255 17.285,74.178
      17.480,74.090 17.684,74.012 17.930,73.955 18.140,73.980 18.290,73.860 katraj
      18.478,73.808 chandniChowk 18.550,73.772 wakad`,
    'Sion–Panvel Highway':
      'kalamboli 19.030,73.060 19.040,73.028 19.066,72.998 19.052,72.930 19.052,72.890 sion',
    // It passes Gurugram, Manesar, Dharuhera, Neemrana, Behror, Kotputli, Shahpura and Amer.
    'Delhi–Jaipur Highway': `dhaulaKuan mahipalpur 28.500,77.090 28.460,77.040 28.355,76.940 28.207,76.797
      28.090,76.590 27.985,76.390 27.888,76.288 27.703,76.200 27.550,76.070 27.390,75.960
      27.220,75.945 27.080,75.905 26.985,75.862 26.940,75.842 jaipurCentre`,
  },
  secondary: {
    'Nandi Hills Road': 'devanahalli 13.290,77.695 13.340,77.690 13.358,77.672 13.370,77.683',
    'Mathura Road': '27.540,77.770 27.515,77.720 27.492,77.674',
  },
};
