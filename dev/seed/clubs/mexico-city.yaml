- name: Obsidiana Sur
  address: Avenida Álvaro Obregón 187
  position: { lat: 19.4172, lng: -99.1635 }
  genres: [techno, electro]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Thu, Fri, Sat], open: '22:00', close: '05:00' }
  ratingCountByStars: { 5: 5, 4: 2 }
  photos: [club-08]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Espejo Humeante
      description: Dark disco and slow techno, with mezcal at the back bar.
      weekly: { day: Sat, start: '22:00', duration: 7h }

- name: Salón Ajolote
  address: Calle República de Cuba 37
  position: { lat: 19.4375, lng: -99.1378 }
  genres: [latin]
  dressCode: smart_casual
  priceLevel: 1
  hours:
    - { days: [Wed, Thu, Fri, Sat], open: '20:00', close: '03:00' }
  ratingCountByStars: { 5: 3, 4: 3 }
  photos: [club-10]

- name: Azotea Jacaranda
  address: Calle Liverpool 104
  position: { lat: 19.4250, lng: -99.1625 }
  genres: [house, disco]
  dressCode: smart_casual
  priceLevel: 3
  hours:
    - { days: [Fri, Sat], open: '21:00', close: '04:00' }
  ratingCountByStars: { 5: 1, 4: 3, 3: 2 }
  photos: [club-24]
