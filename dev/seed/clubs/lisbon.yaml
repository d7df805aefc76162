- name: Maré Cheia Clube
  address: Rua da Cintura do Porto de Lisboa 42
  position: { lat: 38.7052, lng: -9.1585 }
  genres: [house, disco]
  dressCode: smart_casual
  priceLevel: 2
  hours:
    - { days: [Thu, Fri, Sat], open: '23:30', close: '06:00' }
  ratingCountByStars: { 5: 5, 4: 2 }
  photos: [club-14]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Nascer do Sol
      description: House until the sun rises over the river.
      weekly: { day: Sat, start: '23:30', duration: 6h30m }

- name: Armazém Batida
  address: Rua do Açúcar 61
  position: { lat: 38.7392, lng: -9.1035 }
  genres: [afrobeats, electro]
  dressCode: casual
  priceLevel: 1
  hours:
    - { days: [Fri, Sat], open: '23:00', close: '06:00' }
  ratingCountByStars: { 5: 3, 4: 3 }
  photos: [club-04]

- name: Sardinha Cósmica
  address: Rua de São Paulo 118
  position: { lat: 38.7083, lng: -9.1460 }
  genres: [funk_and_soul, pop]
  dressCode: none
  priceLevel: 2
  hours:
    - { days: [Tue, Wed, Thu, Fri, Sat], open: '22:00', close: '04:00' }
  ratingCountByStars: { 5: 1, 4: 2, 3: 3 }
  photos: [club-09]
