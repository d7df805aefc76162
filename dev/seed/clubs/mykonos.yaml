- name: Meltemi Nights
  address: Matogianni 27
  position: { lat: 37.4458, lng: 25.3288 }
  genres: [house]
  dressCode: elegant
  priceLevel: 4
  hours:
    - { days: [Mon, Tue, Wed, Thu, Fri, Sat, Sun], open: '23:00', close: '06:00' }
  ratingCountByStars: { 5: 3, 4: 3, 3: 1 }
  photos: [club-24]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Anemos
      description: Melodic house with live percussion.
      weekly: { day: Sun, start: '23:00', duration: 7h }

- name: Pelican Moon
  address: Mitropoleos 14
  position: { lat: 37.4450, lng: 25.3262 }
  genres: [disco, pop]
  dressCode: smart_casual
  priceLevel: 4
  hours:
    - { days: [Mon, Tue, Wed, Thu, Fri, Sat, Sun], open: '21:00', close: '04:00' }
  ratingCountByStars: { 5: 1, 4: 2, 3: 2, 2: 1 }
  photos: [club-03]

- name: Aeolus Deck
  address: Agiou Ioannou 9
  position: { lat: 37.4492, lng: 25.3295 }
  genres: [edm, techno]
  dressCode: casual
  priceLevel: 3
  hours:
    - { days: [Thu, Fri, Sat, Sun], open: '18:00', close: '03:00' }
  ratingCountByStars: { 5: 3, 4: 2 }
  photos: [club-12]
