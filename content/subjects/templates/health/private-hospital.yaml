title:
  en: Private hospital or doctor
  hi: निजी अस्पताल या डॉक्टर
authorityIds: [health-office, medical-council]
trap:
  en: A private hospital has no PIO. Ask it directly for your own records first, then its regulator.
  hi: निजी अस्पताल का लोक सूचना अधिकारी नहीं होता। अपना रिकॉर्ड पहले सीधे अस्पताल से माँगें, फिर उसके
    नियामक से।
questions:
  - en: A copy of the current registration certificate of {hospitalName}, and of the last inspection
      report on it.
    hi: "{hospitalName} के वर्तमान पंजीकरण प्रमाणपत्र और उसकी अंतिम निरीक्षण रिपोर्ट की प्रति।"
  - en: A copy of the inquiry report and the hospital's reply on my complaint of {complaintDate} (number
      {complaintNumber}).
    hi: "{complaintDate} की मेरी शिकायत (संख्या {complaintNumber}) की जाँच रिपोर्ट और अस्पताल के उत्तर
      की प्रति।"
  - en: Copies of my treatment records relating to this complaint that your office holds or can obtain
      under section 2(f).
    hi: इस शिकायत से संबंधित मेरे उपचार के उन रिकॉर्ड की प्रतियाँ जो आपके कार्यालय में हैं या जिन्हें वह
      धारा 2(f) के अंतर्गत मँगा सकता है।
inheritsTermsFrom: [government-hospital]
terms:
  defining: $private $hospital, $private $doctor, $private clinic, nursing home, नर्सिंग होम, apollo,
    fortis, medanta, max $hospital, manipal $hospital, अपोलो, quack, jholachap, झोलाछाप, $hospital
    overcharged, pathology lab, $hospital overcharging, $hospital overbilled, $hospital lakh,
    $hospital लाख, $hospital $licence, $hospital $registration, fake $doctor, farzi $doctor, फर्जी
    $doctor, $doctor degree, $doctor डिग्री, diagnostic centre, पैथोलॉजी, $private lab, ivf
  strong: clinic, क्लिनिक, क्लीनिक
