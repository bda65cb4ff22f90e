title:
  en: Trains and stations
  hi: ट्रेन और स्टेशन की सुविधाएँ
authorityIds: [zonal-railway, irctc]
trap:
  en: Write to the railway division where the station lies or the train is maintained. IRCTC holds
    most catering contracts.
  hi: उस रेल मंडल को लिखें जिसमें स्टेशन आता है या ट्रेन का रखरखाव होता है। खानपान के अधिकतर अनुबंध
    आईआरसीटीसी के पास होते हैं।
questions:
  - en: A copy of the action taken record on my complaint of {complaintDate} (number {complaintNumber})
      about {trainOrStation}.
    hi: "{trainOrStation} के बारे में {complaintDate} की मेरी शिकायत (संख्या {complaintNumber}) पर हुई
      कार्रवाई के रिकॉर्ड की प्रति।"
  - en: A copy of the last inspection report on this train or station before that date.
    hi: उस तारीख से पहले इस ट्रेन या स्टेशन के अंतिम निरीक्षण की रिपोर्ट की प्रति।
  - en: A copy of the contract or sanction for the service complained of, and of any penalty order that
      followed this complaint.
    hi: जिस सेवा की शिकायत है उसके अनुबंध या स्वीकृति की, और इस शिकायत पर लगे जुर्माने के आदेश की प्रति।
terms:
  defining: $train station, $train स्टेशन, $train crossing, $train फाटक, $train fatak, $train coach,
    $train late, $train लेट, $train $toilet, $train underpass, $train overbridge, $train $land,
    $train food, $train luggage, $train parcel, $train accident, level crossing, tte, टीटीई,
    railmadad, vande bharat, वंदे भारत, rajdhani express, pantry, bedroll, tc $ticket, ticket
    checker, ticket examiner, टीटी, टीसी $ticket, local $train, लोकल $train, $train stoppage, $train
    ठहराव, $train halt, $train track, $train पटरी, $train line, $train लाइन, $train quarter, $train
    colony, $train कॉलोनी, $train gate, rail neer, shatabdi, शताब्दी एक्सप्रेस, duronto, memu, demu,
    irctc food, general coach, जनरल डिब्बा, goods shed, parcel van, parcel $office, fell $train,
    $train गिर, प्लेटफार्म, प्लेटफॉर्म, station platform, platform $ticket, platform number, $train
    में, $train me, in train, in the train, on the train, $train $water, $train $dirty
  strong: $train, platform, प्लेटफार्म, प्लेटफॉर्म, berth, sleeper, स्लीपर, escalator, junction
    station, जंक्शन, foot overbridge, waiting room, coolie, कुली, डिब्बे, dibbe, बोगी, bogie, fatak,
    फाटक, पटरी, patri, एक्सप्रेस, passenger, पैसेंजर
  weak: coach, कोच, station, स्टेशन, express, stoppage, ठहराव, यात्री, yatri
