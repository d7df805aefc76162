- name: Flamenco Neón
  address: 1438 Washington Avenue
  position: { lat: 25.7868, lng: -80.1318 }
  genres: [latin, edm]
  dressCode: elegant
  priceLevel: 4
  hours:
    - { days: [Wed, Thu, Fri, Sat, Sun], open: '23:00', close: '05:00' }
  ratingCountByStars: { 5: 2, 4: 3, 3: 2 }
  photos: [club-22]

- name: Mangrove Room
  address: 261 NW 24th Street
  position: { lat: 25.8000, lng: -80.2002 }
  genres: [house, afrobeats]
  dressCode: smart_casual
  priceLevel: 3
  hours:
    - { days: [Thu, Fri, Sat], open: '22:00', close: '04:00' }
  ratingCountByStars: { 5: 4, 4: 2 }
  photos: [club-19]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Low Tide
      description: Afro house in the courtyard.
      weekly: { day: Sat, start: '22:00', duration: 6h }

- name: Heatwave Terrace
  address: 72 NE 14th Street
  position: { lat: 25.7885, lng: -80.1930 }
  genres: [techno, house]
  dressCode: casual
  priceLevel: 3
  hours:
    - { days: [Fri, Sat], open: '23:00', close: '11:00' }
  ratingCountByStars: { 5: 3, 4: 2, 3: 1 }
  photos: [club-12]
