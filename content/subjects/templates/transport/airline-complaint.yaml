title:
  en: Airline complaint
  hi: एयरलाइन की शिकायत
authorityIds: [dgca]
trap:
  en: Airlines, including Air India, are private and have no PIO. Complain to the regulator first, so
    that a file exists.
  hi: एयर इंडिया सहित एयरलाइनें निजी हैं और उनका लोक सूचना अधिकारी नहीं होता। पहले नियामक से शिकायत
    करें, ताकि फ़ाइल बने।
questions:
  - en: A copy of the file on my complaint of {complaintDate} (number {complaintNumber}) about flight
      {flightNumber} of {journeyDate}.
    hi: "{journeyDate} की उड़ान {flightNumber} के बारे में {complaintDate} की मेरी शिकायत (संख्या
      {complaintNumber}) की फ़ाइल की प्रति।"
  - en: A copy of the airline's reply to this complaint.
    hi: इस शिकायत पर एयरलाइन के उत्तर की प्रति।
  - en: A copy of the Civil Aviation Requirements on refunds and compensation in force on the date of
      this flight.
    hi: इस उड़ान की तारीख को लागू रिफ़ंड और मुआवज़े संबंधी नागर विमानन अपेक्षाओं की प्रति।
terms:
  defining: flight, airline, airlines, फ्लाइट, एयरलाइन, एयरलाइंस, उड़ान, विमान, hawai jahaj, हवाई
    जहाज, हवाई $ticket, air $ticket, plane $ticket, denied boarding, boarding pass, airfare
  strong: baggage, plane, pilot $licence, drone, aircraft, हवाई, hawai, udan, cabin crew, overbooked,
    check in
