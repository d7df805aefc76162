- name: Sol Negro
  address: Passeig Joan Carles I 21
  position: { lat: 38.9168, lng: 1.4432 }
  genres: [house, techno]
  dressCode: smart_casual
  priceLevel: 4
  hours:
    - { days: [Mon, Tue, Wed, Thu, Fri, Sat, Sun], open: '23:30', close: '06:30' }
  website: solnegro.example
  ratingCountByStars: { 5: 10, 4: 3, 3: 1 }
  photos: [club-10, club-21]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Eclipse
      description: The roof opens at sunrise. Marisol Vega plays the closing set.
      weekly: { day: Sat, start: '23:30', duration: 7h }
    - kind: promotion
      title: Half price before 01:00
      description: For followers and island residents.
      weekly: { day: Tue, start: '23:30', duration: 1h30m }

- name: Cueva Salina
  address: Carrer de Carles Roman Ferrer 12
  position: { lat: 38.9008, lng: 1.4195 }
  genres: [trance, edm]
  dressCode: themed
  priceLevel: 3
  hours:
    - { days: [Wed, Thu, Fri, Sat, Sun], open: '23:00', close: '06:00' }
  ratingCountByStars: { 5: 3, 4: 3, 3: 1 }
  photos: [club-24]

- name: Terraza Higuera
  address: Avinguda de Santa Eulària des Riu 19
  position: { lat: 38.9135, lng: 1.4352 }
  genres: [disco, house]
  dressCode: casual
  priceLevel: 3
  hours:
    - { days: [Mon, Tue, Wed, Thu, Fri, Sat, Sun], open: '18:00', close: '02:00' }
  ratingCountByStars: { 5: 3, 4: 4 }
  photos: [club-15]

- name: Faro Rosa
  address: Carrer de la Mare de Déu 48
  position: { lat: 38.9088, lng: 1.4400 }
  genres: [pop, latin]
  dressCode: elegant
  priceLevel: 4
  hours:
    - { days: [Thu, Fri, Sat, Sun], open: '23:00', close: '06:00' }
  ratingCountByStars: { 5: 1, 4: 2, 3: 3, 2: 1 }
  photos: [club-22]
