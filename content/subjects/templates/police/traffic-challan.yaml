title:
  en: Traffic challan
  hi: ट्रैफ़िक चालान
authorityIds: [traffic-police, transport-office]
trap:
  en: An RTI request does not pause the fine, so contest it separately. Delhi’s traffic police is a
    central authority.
  hi: आरटीआई से जुर्माना नहीं रुकता, इसलिए उसे अलग से चुनौती दें। दिल्ली की यातायात पुलिस केंद्रीय
    प्राधिकरण है।
questions:
  - en: A copy of the photograph or video on which challan {challanNumber} was issued to my vehicle
      {vehicleNumber}.
    hi: उस फ़ोटो या वीडियो की प्रति जिसके आधार पर मेरे वाहन {vehicleNumber} का चालान {challanNumber} हुआ।
  - en: A copy of the calibration certificate, valid on the date of this challan, of the device used for
      it.
    hi: इस चालान में उपयोग हुए उपकरण के, चालान की तारीख को वैध, कैलिब्रेशन प्रमाणपत्र की प्रति।
  - en: A copy of the notification that sets the speed limit or restriction at the location of this
      challan.
    hi: इस चालान के स्थान पर गति सीमा या प्रतिबंध तय करने वाली अधिसूचना की प्रति।
terms:
  defining: echallan, e challan, traffic challan, traffic fine, challan $deduct, chalan $deduct, चालान
    $deduct, challan $vehicle, चालान $vehicle, helmet, हेलमेट, overspeeding, overspeed, speeding,
    speed camera, red light, रेड लाइट, seat belt, seatbelt, towed, no parking, traffic signal,
    signal jump, $vehicle टो, $vehicle tow, $vehicle utha, wrong side, drunk driving, drink and
    drive, triple riding, $vehicle fine, $vehicle जुर्माना, traffic $police, ट्रैफिक $police,
    traffic jam, virtual court, $correction challan, $correction चालान, challan photo, challan
    $police, चालान $police, chalan $police
  strong: challan, chalan, chalaan, चालान, traffic, ट्रैफिक, यातायात
  weak: fine, जुर्माना
  supporting: $vehicle
