- name: Fata Morgana Hall
  address: 3620 South Las Vegas Boulevard
  position: { lat: 36.1135, lng: -115.1730 }
  genres: [edm, pop]
  dressCode: elegant
  priceLevel: 4
  hours:
    - { days: [Thu, Fri, Sat, Sun], open: '22:30', close: '04:00' }
  ratingCountByStars: { 5: 2, 4: 3, 3: 2, 2: 1 }
  photos: [club-06]
  manager: Nachtschicht Booking
  events:
    - kind: promotion
      title: Guest list until midnight
      description: Followers skip the cover charge.
      weekly: { day: Fri, start: '22:30', duration: 1h30m }

- name: Snake Eyes Disco
  address: 618 Fremont Street
  position: { lat: 36.1682, lng: -115.1388 }
  genres: [disco, house]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Wed, Thu, Fri, Sat], open: '21:00', close: '04:00' }
  ratingCountByStars: { 5: 4, 4: 2 }
  photos: [club-03]

- name: Afterburn 24
  address: 1126 South Main Street
  position: { lat: 36.1585, lng: -115.1538 }
  genres: [techno, trance]
  dressCode: none
  priceLevel: 2
  hours:
    - { days: [Sat, Sun], open: '02:00', close: '10:00' }
  ratingCountByStars: { 5: 1, 4: 3, 3: 1 }
  photos: [club-23]
