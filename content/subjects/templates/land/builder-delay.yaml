title:
  en: Builder’s delay
  hi: बिल्डर की देरी
authorityIds: [rera, development-authority]
trap:
  en: A private builder has no PIO, so ask the regulator. Sanctioned plans are with the planning
    authority.
  hi: निजी बिल्डर का लोक सूचना अधिकारी नहीं होता, इसलिए नियामक से पूछें। स्वीकृत नक्शे नियोजन
    प्राधिकरण के पास होते हैं।
questions:
  - en: A copy of the registration certificate and declared completion date of {projectName} by
      {companyName} (registration number {registrationNumber}).
    hi: "{companyName} की परियोजना {projectName} (पंजीकरण संख्या {registrationNumber}) के पंजीकरण
      प्रमाणपत्र और घोषित पूर्णता तिथि की प्रति।"
  - en: Copies of the last four quarterly progress reports filed for this project.
    hi: इस परियोजना के लिए दाखिल पिछली चार तिमाही प्रगति रिपोर्टों की प्रतियाँ।
  - en: Copies of the applications and orders extending this project's registration.
    hi: इस परियोजना का पंजीकरण बढ़ाने के आवेदनों और आदेशों की प्रतियाँ।
  - en: A copy of the latest penalty or recovery order concerning this project (complaint number
      {complaintNumber}).
    hi: इस परियोजना (शिकायत संख्या {complaintNumber}) से संबंधित नवीनतम जुर्माना या वसूली आदेश की प्रति।
terms:
  defining: builder, bildar, बिल्डर, rera, रेरा, $house possession, $house पजेशन, फ्लैट कब्जा, flat
    kabza, real estate
  strong: developer, promoter, possession, पजेशन, $house booked, homebuyer, home buyers, flat buyers,
    $house book, $house बुक, under construction $house, amenities, carpet area, colonizer,
    कॉलोनाइजर, डेवलपर, amrapali, supertech, township, handover
  supporting: $house, project
