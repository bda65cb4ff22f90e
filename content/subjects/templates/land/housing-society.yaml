title:
  en: Cooperative or housing society
  hi: सहकारी या हाउसिंग सोसाइटी
authorityIds: [cooperative-registrar]
trap:
  en: A cooperative society is usually not a public authority. Ask the Registrar for what that office
    holds or can obtain.
  hi: सहकारी सोसाइटी आम तौर पर लोक प्राधिकरण नहीं होती। रजिस्ट्रार से वह रिकॉर्ड माँगें जो उसके पास है
    या वह मँगा सकता है।
questions:
  - en: A copy of the registered bye-laws of {societyName} (registration number {registrationNumber}).
    hi: "{societyName} (पंजीकरण संख्या {registrationNumber}) की पंजीकृत उपविधियों की प्रति।"
  - en: A copy of the audit report that this society filed for {financialYear}.
    hi: वर्ष {financialYear} के लिए इस सोसाइटी द्वारा दाखिल ऑडिट रिपोर्ट की प्रति।
  - en: A copy of the record of the last election of this society's committee.
    hi: इस सोसाइटी की समिति के पिछले चुनाव के रिकॉर्ड की प्रति।
  - en: Copies of the notices and orders that your office issued to this society in that year.
    hi: उक्त वर्ष में आपके कार्यालय द्वारा इस सोसाइटी को जारी नोटिसों और आदेशों की प्रतियाँ।
terms:
  defining: housing $society, हाउसिंग $society, cooperative, co operative, coop, co op, sahkari,
    sahakari, सहकारी, कोऑपरेटिव, cooperative $bank, सहकारी बैंक, $society audit, $society ऑडिट,
    $society election, $society चुनाव, $society maintenance, $society मेंटेनेंस, $society committee,
    $society secretary, $society chairman, $society $spend, managing committee, chs, pacs, पैक्स,
    rwa, apartment association, $society share $certificate, deemed conveyance, credit $society,
    क्रेडिट $society, patsanstha, $society noc, $society $transfer, $society parking, $society
    member, $society सदस्य, $society अध्यक्ष, $society सचिव, $society president, owners association,
    residents association, welfare association, sinking fund, milk $society, दुग्ध $society, deputy
    registrar, $society redevelopment, $society charges, $society $deposit
  strong: society, सोसाइटी, सोसायटी, agm, bye laws, bylaws, maintenance charges, मेंटेनेंस
