- name: South Easter Social
  address: 173 Long Street
  position: { lat: -33.9248, lng: 18.4168 }
  genres: [afrobeats, house]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Wed, Thu, Fri, Sat], open: '21:00', close: '04:00' }
  ratingCountByStars: { 5: 5, 4: 2 }
  photos: [club-21]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Log Drum
      description: Amapiano and gqom on two floors.
      weekly: { day: Sat, start: '21:00', duration: 7h }

- name: Noon Gun Basement
  address: 58 Harrington Street
  position: { lat: -33.9285, lng: 18.4245 }
  genres: [techno, trance]
  dressCode: none
  priceLevel: 1
  hours:
    - { days: [Fri, Sat], open: '22:00', close: '04:00' }
  ratingCountByStars: { 5: 2, 4: 3, 3: 1 }
  photos: [club-08]

- name: Protea Room
  address: 104 Bree Street
  position: { lat: -33.9208, lng: 18.4175 }
  genres: [hip_hop, rnb]
  dressCode: elegant
  priceLevel: 3
  hours:
    - { days: [Thu, Fri, Sat], open: '22:00', close: '04:00' }
  ratingCountByStars: { 5: 1, 4: 2, 3: 2 }
  photos: [club-17]
