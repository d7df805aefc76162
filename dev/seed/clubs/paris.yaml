- name: Minuit Moins Cinq
  address: 74 Rue Oberkampf
  position: { lat: 48.8650, lng: 2.3755 }
  genres: [house, disco]
  dressCode: smart_casual
  priceLevel: 3
  hours:
    - { days: [Thu, Fri, Sat], open: '23:55', close: '06:00' }
  ratingCountByStars: { 5: 5, 4: 2 }
  photos: [club-09]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Filtre
      description: French house, old and new.
      weekly: { day: Sat, start: '23:55', duration: 6h5m }

- name: La Soufflerie Noire
  address: 141 Boulevard Macdonald
  position: { lat: 48.8987, lng: 2.3790 }
  genres: [techno, industrial]
  dressCode: none
  priceLevel: 2
  hours:
    - { days: [Fri, Sat], open: '23:30', close: '08:00' }
  ratingCountByStars: { 5: 3, 4: 3, 3: 1 }
  photos: [club-20]

- name: Velours Pigalle
  address: 38 Rue Jean-Baptiste Pigalle
  position: { lat: 48.8803, lng: 2.3350 }
  genres: [hip_hop, afrobeats]
  dressCode: elegant
  priceLevel: 4
  hours:
    - { days: [Wed, Thu, Fri, Sat], open: '23:00', close: '05:00' }
  ratingCountByStars: { 5: 1, 4: 3, 3: 2 }
  photos: [club-17]
