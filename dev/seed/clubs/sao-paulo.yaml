- name: Garoa Elétrica
  address: Rua Augusta 842
  position: { lat: -23.5530, lng: -46.6530 }
  genres: [house, electro]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Thu, Fri, Sat], open: '23:00', close: '07:00' }
  ratingCountByStars: { 5: 4, 4: 3 }
  photos: [club-05]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Temporal
      description: House downstairs, Brazilian edits on the roof.
      weekly: { day: Sat, start: '23:00', duration: 8h }

- name: Galpão Treze
  address: Rua Barra Funda 613
  position: { lat: -23.5288, lng: -46.6565 }
  genres: [techno, drum_and_bass]
  dressCode: none
  priceLevel: 1
  hours:
    - { days: [Fri, Sat], open: '23:30', close: '09:00' }
  ratingCountByStars: { 5: 3, 4: 2, 3: 1 }
  photos: [club-01]

- name: Baile da Lua Nova
  address: Rua Aspicuelta 318
  position: { lat: -23.5560, lng: -46.6885 }
  genres: [funk_and_soul, latin]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Fri, Sat, Sun], open: '21:00', close: '04:00' }
  ratingCountByStars: { 5: 1, 4: 3, 3: 1, 2: 1 }
  photos: [club-21]
