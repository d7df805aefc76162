- name: Dalbit Station
  address: 181 Itaewon-ro
  position: { lat: 37.5346, lng: 126.9948 }
  genres: [house, techno]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Fri, Sat], open: '22:00', close: '08:00' }
  ratingCountByStars: { 5: 4, 4: 3 }
  photos: [club-07]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Last Stop
      description: Seoul residents and one unannounced guest.
      weekly: { day: Sat, start: '22:00', duration: 10h }

- name: Hongdae Voltage
  address: 64 Wausan-ro
  position: { lat: 37.5505, lng: 126.9228 }
  genres: [hip_hop, rnb]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Wed, Thu, Fri, Sat, Sun], open: '22:00', close: '06:00' }
  ratingCountByStars: { 5: 2, 4: 3, 3: 1 }
  photos: [club-04]

- name: Mirinae Hall
  address: 428 Dosan-daero
  position: { lat: 37.5238, lng: 127.0435 }
  genres: [edm, pop]
  dressCode: elegant
  priceLevel: 4
  hours:
    - { days: [Thu, Fri, Sat], open: '23:00', close: '08:00' }
  ratingCountByStars: { 5: 1, 4: 1, 3: 3, 2: 1 }
  photos: [club-11]
