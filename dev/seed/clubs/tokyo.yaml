- name: Kagerō 陽炎
  address: 2-18-4 Dogenzaka, Shibuya
  position: { lat: 35.6580, lng: 139.6962 }
  genres: [techno, house]
  dressCode: casual
  priceLevel: 3
  hours:
    - { days: [Thu, Fri, Sat], open: '22:00', close: '05:00' }
  ratingCountByStars: { 5: 6, 4: 2 }
  photos: [club-16]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: First Train
      description: Minimal and deep techno until the Yamanote line starts. Photo ID required.
      weekly: { day: Fri, start: '22:00', duration: 7h }

- name: Neon Koi
  address: 5-3-12 Roppongi, Minato
  position: { lat: 35.6618, lng: 139.7335 }
  genres: [edm, hip_hop]
  dressCode: smart_casual
  priceLevel: 4
  hours:
    - { days: [Mon, Tue, Wed, Thu, Fri, Sat, Sun], open: '22:00', close: '05:00' }
  ratingCountByStars: { 5: 1, 4: 2, 3: 3 }
  photos: [club-17]

- name: Basement Tsuki
  address: 2-11-9 Shinjuku
  position: { lat: 35.6902, lng: 139.7080 }
  genres: [disco, pop]
  dressCode: none
  priceLevel: 2
  hours:
    - { days: [Fri, Sat], open: '21:00', close: '05:00' }
  ratingCountByStars: { 5: 3, 4: 3 }
  photos: [club-03]
