title:
  en: Building permission or illegal construction
  hi: भवन अनुमति या अवैध निर्माण
authorityIds: [municipality, development-authority]
ruralAuthorityIds: [gram-panchayat, development-authority, municipality]
pioDesignation:
  en: Town Planner
  hi: नगर नियोजक
trap:
  en: If the building is someone else’s, the office may consult the owner under section 11, and the
    reply can take 40 days.
  hi: भवन किसी और का हो तो कार्यालय धारा 11 में मालिक का पक्ष ले सकता है, और उत्तर में 40 दिन लग सकते
    हैं।
questions:
  - en: A copy of the building permission and sanctioned plan for {address} (permit or application
      number {applicationNumber}).
    hi: "{address} की भवन अनुमति (अनुमति या आवेदन संख्या {applicationNumber}) और स्वीकृत नक्शे की
      प्रति।"
  - en: A copy of the completion or occupancy certificate for this building.
    hi: इस भवन के पूर्णता या अधिभोग प्रमाणपत्र की प्रति।
  - en: Copies of the inspection reports and violation notices for this building from {startDate} to
      {endDate}.
    hi: "{startDate} से {endDate} तक इस भवन की निरीक्षण रिपोर्टों और उल्लंघन के नोटिसों की प्रतियाँ।"
terms:
  defining: $illegal $construct, building $map, building permission, building permit, building
    approval, sanctioned $map, $map approval, $map pass, $map पास, $house $map, $map स्वीकृत,
    occupancy, completion $certificate, setback, extra floor, $illegal floor, भवन अनुज्ञा, layout
    approval, $construct permission, $construct अनुमति, commercial residential, land use, master
    plan, मास्टर प्लान, zoning, bye law violation, deviation $construct, $illegal colony, $illegal
    कॉलोनी, $illegal plotting, $illegal प्लाटिंग, regularisation building, lrs, akrama, dilapidated
    building, $house permission, $house अनुमति, fire noc, फायर एनओसी, basement, बेसमेंट, bulldozer,
    बुलडोजर, commencement $certificate
  strong: floors, manzil, manjil, मंजिल, मंजिला, demolition, storey, fsi, oc, balcony, छज्जा, chhajja,
    terrace, demolished, इमारत, imarat, बिल्डिंग, multistorey, residential area, रिहायशी, आवासीय
    क्षेत्र
  weak: neighbour, neighbor, padosi, पड़ोसी, construction, निर्माण, building, पड़ोसियों
