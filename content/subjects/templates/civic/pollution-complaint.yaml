title:
  en: Pollution from a factory
  hi: कारखाने से प्रदूषण
authorityIds: [pollution-board]
trap:
  en: A private factory has no PIO, so ask the state board. The central board rarely holds a unit’s
    file.
  hi: निजी कारखाने का लोक सूचना अधिकारी नहीं होता, इसलिए राज्य बोर्ड से पूछें। किसी इकाई की फ़ाइल
    केंद्रीय बोर्ड के पास कम ही होती है।
questions:
  - en: A copy of the current consent to operate issued to {unitName}, with its conditions.
    hi: "{unitName} को जारी वर्तमान संचालन सहमति की प्रति, शर्तों सहित।"
  - en: Copies of the inspection reports and air, water or noise test results for this unit from
      {startDate} to {endDate}.
    hi: "{startDate} से {endDate} तक इस इकाई की निरीक्षण रिपोर्टों और वायु, जल या ध्वनि जाँच के परिणामों
      की प्रतियाँ।"
  - en: Copies of the notices and directions issued to this unit in that period, with its replies.
    hi: उक्त अवधि में इस इकाई को जारी नोटिसों और निर्देशों की प्रतियाँ, उसके उत्तरों सहित।
terms:
  defining: pollution, polluting, pradushan, प्रदूषण, प्रदूषित, effluent, emission, fumes, $factory
    smoke, $factory dhua, $factory धुआं, $factory धुएं, $factory chemical, $factory केमिकल, $factory
    $dirty, $factory waste, $factory dust, $factory धूल, $factory noise, $factory शोर, $factory
    smell, $factory river, $factory नदी, brick kiln, ईंट $factory, stone crusher, fly ash, consent
    to operate, poultry smell, poultry बदबू, मुर्गी फार्म, $factory राख, $factory raakh, $factory
    ash, $factory बदबू, $factory badbu, $factory dhool, $factory dhuan, $factory $water, $factory
    $gas, $factory discharge, $factory groundwater, generator noise, biomedical waste, aqi, air
    quality, etp, stp, distillery, डिस्टिलरी, dyeing, eia, environmental clearance, ध्वनि, hot mix
  strong: smoke, dhua, dhuan, dhuaan, धुआं, धुएं, chemical, केमिकल, toxic, जहरीला, zehrila, noise,
    groundwater, भूजल, शोर, shor, environment, पर्यावरण, soot, kiln, भट्ठा, bhatta $illegal
  weak: $factory, river, nadi, नदी, dust
