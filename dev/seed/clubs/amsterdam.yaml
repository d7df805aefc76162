- name: Sluiswachter
  address: Tt. Neveritaweg 33
  position: { lat: 52.4012, lng: 4.8935 }
  genres: [techno]
  dressCode: none
  priceLevel: 2
  hours:
    - { days: [Fri, Sat], open: '23:00', close: '08:00' }
  ratingCountByStars: { 5: 6, 4: 2 }
  photos: [club-07]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Hoogwater
      description: Take the night ferry. One DJ from open to close.
      weekly: { day: Sat, start: '23:00', duration: 9h }

- name: Tulpenkoorts
  address: Reguliersdwarsstraat 63
  position: { lat: 52.3660, lng: 4.8930 }
  genres: [disco, pop]
  dressCode: themed
  priceLevel: 2
  hours:
    - { days: [Thu, Fri, Sat, Sun], open: '22:00', close: '05:00' }
  ratingCountByStars: { 5: 2, 4: 4, 3: 1 }
  photos: [club-06]

- name: Pakhuis Nul
  address: Cruquiusweg 84
  position: { lat: 52.3682, lng: 4.9475 }
  genres: [house, electro]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Fri, Sat], open: '23:00', close: '06:00' }
  ratingCountByStars: { 5: 2, 4: 2, 3: 2 }
  photos: [club-16]
