title:
  en: Garbage, drains and sewers
  hi: कूड़ा, नाली और सीवर
authorityIds: [municipality, water-board]
ruralAuthorityIds: [gram-panchayat, block-office]
pioDesignation:
  en: Health Officer
  hi: स्वास्थ्य अधिकारी
trap:
  en: If a private contractor does the work, ask the local body that hired it.
  hi: काम निजी ठेकेदार करता हो तो उसे ठेका देने वाले स्थानीय निकाय से पूछें।
questions:
  - en: Copies of the sweeping and garbage collection roster and attendance record for {locality} from
      {startDate} to {endDate}.
    hi: "{locality} में {startDate} से {endDate} तक सफ़ाई और कूड़ा उठाने के ड्यूटी रोस्टर और उपस्थिति
      रिकॉर्ड की प्रतियाँ।"
  - en: A copy of the contract or work order for cleaning the drains and collecting waste there in that
      period.
    hi: उक्त अवधि में वहाँ नालियों की सफ़ाई और कूड़ा उठाने के अनुबंध या कार्यादेश की प्रति।
  - en: A copy of the complaint register entries for this locality in that period, with the action
      recorded.
    hi: उक्त अवधि में इस क्षेत्र की शिकायत रजिस्टर की प्रविष्टियों की प्रति, दर्ज कार्रवाई सहित।
terms:
  defining: garbage, trash, rubbish, kachra, kachara, kachre, kuda, kooda, kude, कचरा, कचरे, कूड़ा,
    कूड़े, drain, drains, drainage, nali, naali, naliyan, nala, naala, नाली, नालियां, नालियों, नाला,
    नाले, sewer, sewage, sewerage, seewar, सीवर, gutter, गटर, manhole, मैनहोल, sweeper, sweeping,
    safai $employee, safaikarmi, सफाई $employee, सफाईकर्मी, waterlogging, water logging, जलभराव,
    dustbin, कूड़ेदान, dump yard, public $toilet, सार्वजनिक शौचालय, jhadu, झाड़ू, urinal, मूत्रालय,
    community $toilet, सामुदायिक शौचालय, sulabh, सुलभ, dead $cattle, मरा $cattle, मरे $cattle,
    carcass, debris, malba, मलबा, landfill, litter, door to door, डोर टू डोर, nallah, nullah, naale,
    nale, naliya, naliyo, gatar, sivar, siver, सीवरेज, सीवेज, चैंबर, ugd, storm water, rain water,
    बारिश $water, बरसात $water, barish $water, $water निकासी, $water nikasi, जलजमाव, जल जमाव, जल
    भराव, jalbharav, $street डूब, $street flooded, ghanta gadi, kachda, कचड़ा, कूडेदान, swept,
    pourakarmika
  strong: safai, सफाई, gandagi, गंदगी, waste, dump, dumping, sanitation, septic, $water भरा, $water
    भर, $water bhara, stagnant
  weak: $street, stink, smell, badbu, बदबू, cleaning, overflowing, filth, filthy, unhygienic, बरसात,
    barsat, दुर्गंध
