- name: La Caldera Blava
  address: Carrer de Pere IV 112
  position: { lat: 41.4005, lng: 2.1955 }
  genres: [techno, electro]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Thu, Fri, Sat], open: '23:45', close: '06:00' }
  ratingCountByStars: { 5: 5, 4: 2, 3: 1 }
  photos: [club-18]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Vapor
      description: Local live acts first, then residents until the metro runs.
      weekly: { day: Fri, start: '23:45', duration: 6h15m }

- name: Marea Once
  address: Carrer de la Marina 24
  position: { lat: 41.3890, lng: 2.1955 }
  genres: [house, edm]
  dressCode: elegant
  priceLevel: 4
  hours:
    - { days: [Wed, Thu, Fri, Sat, Sun], open: '23:30', close: '06:00' }
  ratingCountByStars: { 5: 1, 4: 2, 3: 2, 2: 2 }
  photos: [club-24]

- name: Sala Mandarina
  address: Avinguda del Paral·lel 91
  position: { lat: 41.3748, lng: 2.1675 }
  genres: [latin, pop]
  dressCode: smart_casual
  priceLevel: 2
  hours:
    - { days: [Thu, Fri, Sat], open: '23:00', close: '05:30' }
  ratingCountByStars: { 5: 3, 4: 3 }
  photos: [club-15]
