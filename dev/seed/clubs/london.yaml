- name: Undertow
  address: 212 Kingsland Road
  position: { lat: 51.5338, lng: -0.0768 }
  genres: [drum_and_bass, techno]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Fri, Sat], open: '22:00', close: '06:00' }
  website: undertow.example
  ratingCountByStars: { 5: 8, 4: 4, 3: 1 }
  photos: [club-02, club-14]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Riptide
      description: Drum and bass in the arch and garage in room two. Last entry at two.
      weekly: { day: Fri, start: '22:00', duration: 8h }

- name: Berry Lounge
  address: 31 Berwick Street
  position: { lat: 51.5143, lng: -0.1355 }
  genres: [rnb, hip_hop]
  dressCode: elegant
  priceLevel: 3
  hours:
    - { days: [Wed, Thu, Fri, Sat], open: '21:00', close: '03:00' }
  ratingCountByStars: { 5: 2, 4: 4, 3: 2 }
  photos: [club-11]

- name: Signal Box Nine
  address: 88 Rye Lane
  position: { lat: 51.4706, lng: -0.0688 }
  genres: [house, afrobeats]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Thu, Fri, Sat], open: '22:00', close: '04:00' }
  ratingCountByStars: { 5: 4, 4: 3 }
  photos: [club-04]

- name: The Tin Orchard
  address: 47 Wallis Road
  position: { lat: 51.5440, lng: -0.0245 }
  genres: [disco, funk_and_soul]
  dressCode: none
  priceLevel: 2
  hours:
    - { days: [Fri, Sat], open: '21:00', close: '04:00' }
  ratingCountByStars: { 5: 2, 4: 3, 3: 1 }
  photos: [club-09]
