title:
  en: Vehicle registration or transfer
  hi: वाहन पंजीकरण या ट्रांसफ़र
authorityIds: [transport-office]
trap:
  en: Another owner’s details are personal information and are usually refused.
  hi: किसी दूसरे वाहन मालिक का विवरण व्यक्तिगत सूचना है और आम तौर पर नहीं मिलता।
questions:
  - en: The dated processing history of my application of {applicationDate} (number {applicationNumber})
      for vehicle {vehicleNumber}.
    hi: वाहन {vehicleNumber} के लिए {applicationDate} के मेरे आवेदन (संख्या {applicationNumber}) पर हुई
      कार्यवाही का तारीखवार रिकॉर्ड।
  - en: Copies of the forms on this file and of any objection recorded on them.
    hi: इस फ़ाइल में लगे प्रपत्रों और उन पर दर्ज आपत्ति की प्रतियाँ।
  - en: Copies of the approval and dispatch entries for the certificate applied for.
    hi: माँगे गए प्रमाणपत्र की स्वीकृति और प्रेषण की प्रविष्टियों की प्रतियाँ।
sharedQuestionIds: [timeLimit]
terms:
  defining: rc, आरसी, $vehicle $registration, $vehicle $transfer, $vehicle ownership, $vehicle noc,
    $vehicle fitness, $vehicle फिटनेस, $vehicle permit, $vehicle परमिट, hypothecation, number plate,
    नंबर प्लेट, hsrp, road $tax, रोड टैक्स, hypothecation $vehicle $loan, rickshaw permit, रिक्शा
    परमिट, fitness $certificate, route permit, national permit, registration $card, scrapping, re
    registration, fancy number, chassis, चेसिस, vahan portal, $vehicle $name, $vehicle kagaj,
    $vehicle कागज, $vehicle owner, $vehicle मालिक, $vehicle $tax, puc $certificate, overloading,
    ओवरलोड
  strong: $vehicle $sell, hypothecation removed, hypothecation removal
  weak: permit, rickshaw, रिक्शा, riksha, परमिट, फिटनेस, ownership, $vehicle papers
  supporting: $vehicle, noc
