import type { RoadsByKind } from './road-source';

export const BENGALURU_ROADS: RoadsByKind = {
  motorway: {
    'NICE Road': `niceHosur 12.8560,77.6450 12.8500,77.6250 12.8470,77.6050 gottigere 12.8490,77.5700
      12.8530,77.5480 niceKanakapura 12.8750,77.5120 12.8800,77.4950 12.8900,77.4780 niceMysuru
      12.9220,77.4660 12.9450,77.4720 12.9680,77.4700 niceMagadi 13.0100,77.4740 13.0350,77.4730
      madavara`,
  },
  trunk: {
    'Outer Ring Road': `silkBoard 12.9165,77.6310 hsr 12.9205,77.6440 agara 12.9232,77.6570 iblur
      12.9260,77.6762 12.9305,77.6850 kadubeesanahalli 12.9480,77.6995 marathahalli 12.9690,77.7015
      12.9790,77.6955 12.9885,77.6890 12.9965,77.6835 krPuram tinFactory 12.9985,77.6635
      13.0060,77.6630 ramamurthyNagar 13.0195,77.6560 13.0230,77.6470 kalyanNagar hennur nagawara
      13.0420,77.6130 13.0435,77.6020 hebbal 13.0470,77.5780 13.0475,77.5660 belCircle
      13.0400,77.5470 goraguntepalya 13.0200,77.5320 13.0100,77.5230 12.9980,77.5220 sumanahalli
      12.9770,77.5140 12.9660,77.5120 nagarbhavi 12.9510,77.5220 nayandahalli 12.9360,77.5360
      12.9300,77.5445 kathriguppe 12.9225,77.5590 kadirenahalli 12.9110,77.5670 sarakki`,
    'Ballari Road':
      'chalukya 12.9890,77.5860 windsor cauvery mekhri 13.0260,77.5850 13.0340,77.5885 hebbal',
    'Airport Expressway': `hebbal kodigehalliGate 13.0700,77.5930 13.0830,77.5940 yelahanka kogilu
      bagalurCross 13.1440,77.6180 13.1600,77.6260 13.1740,77.6340 13.1900,77.6470 trumpet`,
    'Airport Road': 'trumpet 13.1985,77.6720 13.1985,77.6900 airport',
    'Hosur Road': `shoolay 12.9600,77.6065 12.9520,77.6055 adugodi forum 12.9290,77.6155 madiwala
      silkBoard bommanahalli kudluGate 12.8800,77.6455 hosaRoad niceHosur electronicCity
      12.8310,77.6805 12.8170,77.6900 chandapura 12.7880,77.7380 attibele 12.7600,77.7950 hosur`,
    'Old Madras Road': `halasuru 12.9825,77.6330 binnamangala baiyappanahalli 12.9930,77.6610 tinFactory
      13.0020,77.6830 13.0080,77.6950 13.0170,77.7050 13.0220,77.7200 13.0330,77.7400 budigereCross
      13.0580,77.7700 hoskote`,
    'Tumakuru Road': `yeshwanthpur 13.0232,77.5498 goraguntepalya 13.0330,77.5330 jalahalliCross eighthMile
      13.0495,77.4930 madavara 13.0660,77.4520 13.0770,77.4250 nelamangala`,
    'Mysuru Road': `townHall krMarket 12.9635,77.5670 sirsiCircle 12.9565,77.5480 deepanjali nayandahalli
      rrNagarArch 12.9340,77.5100 12.9240,77.4980 kengeri niceMysuru`,
  },
  primary: {
    'MG Road': 'queensCircle 12.9762,77.6030 brigade mayoHall trinity',
    'Kasturba Road': 'hudson 12.9700,77.5925 12.9735,77.5960 queensCircle',
    'Residency Road': 'richmond 12.9680,77.6020 12.9718,77.6070 mayoHall',
    'Richmond Road':
      'hudson 12.9672,77.5935 richmond 12.9652,77.6020 shoolay 12.9670,77.6135 ascCentre',
    'Cubbon Road': 'gpo 12.9805,77.5990 12.9785,77.6080 12.9770,77.6140 trinity',
    'Queens Road': 'queensCircle 12.9830,77.5975 12.9875,77.5985 cantonment',
    'Raj Bhavan Road': 'gpo 12.9835,77.5915 chalukya',
    'Ambedkar Veedhi': 'krCircle 12.9775,77.5905 gpo',
    'Nrupathunga Road': 'krCircle 12.9720,77.5872 hudson',
    'Kempegowda Road': 'hudson 12.9710,77.5845 mysoreBank 12.9750,77.5760 majestic',
    'Seshadri Road': 'majestic 12.9805,77.5715 anandRao 12.9790,77.5815 krCircle',
    'Race Course Road': 'anandRao 12.9835,77.5795 12.9838,77.5840 chalukya',
    'JC Road': 'hudson townHall 12.9600,77.5825 minerva',
    'RV Road': 'minerva 12.9470,77.5800 southEnd 12.9270,77.5802 12.9170,77.5802',
    'KH Road': 'richmond 12.9585,77.5932 doubleRoad',
    'Marigowda Road':
      'minerva lalbaghGate doubleRoad 12.9445,77.5960 dairyCircle 12.9355,77.6065 forum',
    'Bannerghatta Road': `adugodi 12.9420,77.6030 dairyCircle 12.9270,77.6005 jayadeva dollarsColony
      12.8955,77.5995 hulimavu 12.8690,77.5935 12.8580,77.5890 gottigere 12.8320,77.5860
      bannerghatta`,
    'Marenahalli Road':
      'banashankari 12.9170,77.5802 12.9168,77.5900 jayadeva 12.9165,77.6100 12.9160,77.6170 silkBoard',
    'JP Nagar 15th Cross': 'sarakki 12.9062,77.5855 12.9066,77.5930 dollarsColony',
    'KR Road':
      'krMarket 12.9580,77.5740 nationalCollege 12.9360,77.5738 12.9250,77.5740 banashankari',
    'Kanakapura Road': `banashankari sarakki 12.8960,77.5700 konanakunte 12.8840,77.5520 12.8720,77.5390
      niceKanakapura 12.8280,77.5160 12.8000,77.5060`,
    'Magadi Road': `majestic 12.9755,77.5640 12.9755,77.5560 tollGate 12.9800,77.5380 12.9835,77.5280
      sumanahalli 12.9895,77.5040 12.9870,77.4850 niceMagadi`,
    'Chord Road': `deepanjali 12.9600,77.5340 vijayanagar 12.9790,77.5450 12.9890,77.5490 12.9980,77.5497
      13.0085,77.5490 13.0145,77.5535 yeshwanthpur`,
    'CV Raman Road': 'yeshwanthpur 13.0165,77.5620 iisc 13.0150,77.5770 mekhri',
    'Sankey Road': 'cauvery 13.0055,77.5790 13.0080,77.5730 iisc',
    'Jayamahal Road': 'mekhri 13.0105,77.5910 13.0010,77.5955 cantonment',
    'Swami Vivekananda Road': 'trinity 12.9750,77.6240 halasuru',
    'Old Airport Road': `trinity ascCentre 12.9640,77.6280 12.9612,77.6350 domlur 12.9595,77.6490
      12.9590,77.6570 halJunction 12.9560,77.6780 12.9550,77.6900 marathahalli`,
    'Varthur Road': 'marathahalli kundalahalli 12.9560,77.7270 12.9575,77.7370 varthurKodi',
    'Whitefield Main Road':
      'varthurKodi 12.9660,77.7490 12.9750,77.7510 hopeFarm 12.9960,77.7590 13.0200,77.7620 13.0450,77.7640 13.0580,77.7700',
    'ITPL Main Road':
      'krPuram 12.9975,77.6900 12.9945,77.7020 hoodi 12.9885,77.7280 12.9875,77.7380 hopeFarm',
    'Indiranagar 100 Feet Road': 'binnamangala cmh 12.9700,77.6412 domlur',
    'Inner Ring Road':
      'domlur 12.9535,77.6410 12.9470,77.6400 12.9420,77.6360 12.9388,77.6325 sonyWorld 12.9330,77.6230 waterTank',
    'Sarjapur Road': `12.9290,77.6155 waterTank 12.9250,77.6290 12.9245,77.6380 agara 12.9232,77.6570 iblur
      kaikondrahalli 12.9100,77.6870 12.9070,77.7020 12.8960,77.7180 12.8880,77.7380 dommasandra
      12.8680,77.7680 sarjapur`,
    'Hennur Road': `frazerTown 13.0070,77.6200 13.0170,77.6260 hennur 13.0420,77.6390 13.0570,77.6490
      13.0800,77.6560 13.1030,77.6600 bagalur`,
    'Thanisandra Main Road':
      'nagawara 13.0550,77.6320 13.0700,77.6340 13.0880,77.6360 13.1080,77.6340 13.1235,77.6330',
    'Doddaballapur Road':
      'yelahanka 13.1020,77.5880 13.1150,77.5770 13.1380,77.5690 13.1750,77.5640',
  },
  secondary: {
    'Brigade Road': 'brigade 12.9718,77.6070 shoolay',
    'Lalbagh Road': 'lalbaghGate 12.9600,77.5890 12.9635,77.5935 richmond',
    'Palace Road': 'mysoreBank 12.9790,77.5840 chalukya',
    'Cunningham Road': '12.9890,77.5860 12.9890,77.5925 12.9850,77.5975 shivajinagar',
    "St John's Road":
      'shivajinagar 12.9820,77.6085 12.9815,77.6135 ulsoorLake 12.9925,77.6150 frazerTown',
    'Kensington Road': 'ulsoorLake 12.9850,77.6225 12.9805,77.6235 halasuru',
    'Netaji Road': 'cantonment 12.9940,77.6040 12.9950,77.6090 frazerTown',
    'Tannery Road': '12.9950,77.6090 13.0060,77.6120 13.0190,77.6180 13.0310,77.6210 nagawara',
    'Banaswadi Main Road':
      '12.9925,77.6150 12.9990,77.6260 13.0050,77.6370 13.0130,77.6480 ramamurthyNagar',
    'Kammanahalli Main Road': '13.0050,77.6370 13.0160,77.6378 kalyanNagar',
    'Ramamurthy Nagar Main Road': 'ramamurthyNagar 13.0125,77.6760 13.0170,77.6880 13.0170,77.7050',
    'Horamavu Main Road': '13.0195,77.6560 13.0290,77.6600 13.0420,77.6600 13.0570,77.6490',
    'RT Nagar Main Road': '13.0105,77.5910 13.0200,77.5950 13.0300,77.5970 13.0435,77.6020',
    'New BEL Road': '13.0150,77.5770 13.0280,77.5715 13.0380,77.5650 belCircle',
    'Vidyaranyapura Main Road':
      'belCircle 13.0610,77.5580 13.0780,77.5580 13.0920,77.5620 13.0990,77.5760 13.1020,77.5880',
    'Kodigehalli Main Road': 'kodigehalliGate 13.0605,77.5830 13.0600,77.5700 13.0610,77.5580',
    'Jalahalli Road': 'jalahalliCross 13.0500,77.5270 13.0560,77.5440 belCircle',
    'Hesaraghatta Road':
      'eighthMile 13.0620,77.5070 13.0800,77.5020 13.1050,77.4900 13.1380,77.4790',
    'Peenya Main Road': 'jalahalliCross 13.0270,77.5150 13.0130,77.5050 12.9895,77.5040',
    'Jakkur Road': '13.0700,77.5930 13.0780,77.6070 13.0770,77.6210 13.0700,77.6340',
    'Bagalur Road':
      'bagalurCross 13.1235,77.6330 13.1290,77.6520 bagalur 13.1560,77.6900 13.1800,77.7020 13.1985,77.6900',
    'Sampige Road': 'anandRao 12.9890,77.5722 malleswaram 13.0060,77.5712 iisc',
    'Mahakavi Kuvempu Road':
      '12.9980,77.5497 navrang 12.9975,77.5610 malleswaram 12.9965,77.5780 windsor',
    'Dr Rajkumar Road': 'majestic okalipuram 12.9850,77.5570 navrang 13.0080,77.5545 yeshwanthpur',
    'Basaveshwaranagar Main Road':
      '12.9890,77.5490 12.9930,77.5390 12.9900,77.5330 12.9835,77.5280',
    'Nagarbhavi Main Road':
      'vijayanagar 12.9660,77.5270 nagarbhavi 12.9490,77.5080 12.9340,77.5100',
    'Kengeri Ring Road': '12.9660,77.5120 12.9590,77.4990 12.9420,77.4900 12.9250,77.4850 kengeri',
    'Rajarajeshwari Nagar Main Road': 'rrNagarArch 12.9270,77.5175 12.9150,77.5205 channasandra',
    'Uttarahalli Main Road':
      'kadirenahalli 12.9120,77.5550 uttarahalli 12.9030,77.5330 channasandra 12.9040,77.5030 kengeri',
    'Bull Temple Road':
      '12.9635,77.5670 12.9560,77.5680 ashram 12.9410,77.5680 12.9350,77.5620 12.9225,77.5590',
    'Vani Vilas Road':
      '12.9470,77.5800 nationalCollege ashram 12.9440,77.5570 12.9380,77.5480 12.9300,77.5445',
    'South End Road':
      '12.9360,77.5738 southEnd 12.9370,77.5850 ashokaPillar 12.9460,77.5900 doubleRoad',
    'Jayanagar 11th Main':
      '12.9370,77.5850 12.9290,77.5858 12.9168,77.5857 12.9062,77.5855 12.8920,77.5855 12.8780,77.5830 12.8580,77.5890',
    'Koramangala 80 Feet Road':
      'adugodi 12.9430,77.6160 12.9408,77.6220 sonyWorld 12.9325,77.6315 12.9245,77.6380',
    'HSR 27th Main':
      'agara 12.9215,77.6515 12.9160,77.6518 12.9060,77.6515 12.8950,77.6510 kudluGate',
    'HSR 14th Main': 'hsr 12.9100,77.6380 12.9055,77.6375 bommanahalli',
    'Begur Road': 'bommanahalli 12.8940,77.6270 12.8780,77.6250 12.8760,77.6100 hulimavu',
    'Hosa Road': 'hosaRoad 12.8800,77.6680 12.8970,77.6750 kaikondrahalli',
    'Neeladri Road':
      'electronicCity 12.8450,77.6620 12.8400,77.6560 12.8410,77.6440 12.8180,77.6450 jigani',
    'Anekal Road':
      'bannerghatta 12.8020,77.6080 jigani 12.7500,77.6660 anekal 12.7560,77.7030 chandapura',
    'Attibele Road': 'sarjapur 12.8220,77.7830 attibele',
    'Gunjur Road':
      'varthurKodi varthur 12.9240,77.7380 12.9020,77.7440 dommasandra 12.8500,77.7350 12.8220,77.7190 chandapura',
    'Panathur Road': 'kadubeesanahalli 12.9355,77.7060 12.9380,77.7240 varthur',
    'Brookefield Main Road': 'kundalahalli 12.9660,77.7180 12.9750,77.7150 graphite hoodi',
    'EPIP Road': '12.9750,77.7150 12.9770,77.7260 12.9830,77.7300 12.9885,77.7280',
    'Suranjan Das Road': 'halJunction 12.9680,77.6640 12.9760,77.6570 baiyappanahalli',
    'CMH Road': 'halasuru 12.9783,77.6340 cmh 12.9782,77.6470 12.9760,77.6570',
    'Kaggadasapura Main Road': '12.9760,77.6570 12.9830,77.6650 12.9840,77.6790 12.9885,77.6890',
  },
  tertiary: {
    'Bannerghatta Zoo Road': 'bannerghatta 12.8070,77.5770 12.8005,77.5775',
    'SMVT Approach Road': '13.0050,77.6370 13.0025,77.6420 13.0010,77.6460',
    'Ecoworld Road': '12.9305,77.6850 12.9255,77.6860 12.9205,77.6850 12.9100,77.6870',
    'Avenue Road': 'krMarket 12.9690,77.5785 mysoreBank',
    'Ejipura Main Road': 'ascCentre 12.9560,77.6210 12.9470,77.6250 12.9388,77.6325',
    'Yemalur Road': '12.9560,77.6780 12.9450,77.6790 12.9350,77.6790 12.9260,77.6762',
    'Tavarekere Main Road':
      '12.9355,77.6065 12.9260,77.6090 12.9165,77.6100 12.9050,77.6110 12.8955,77.5995',
  },
};
