- name: Turbina Mtkvari
  address: 96 Akaki Tsereteli Avenue
  position: { lat: 41.7372, lng: 44.7808 }
  genres: [techno, industrial]
  dressCode: none
  priceLevel: 1
  hours:
    - { days: [Fri, Sat], open: '23:30', close: '11:00' }
  ratingCountByStars: { 5: 7, 4: 1 }
  photos: [club-20]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Generator
      description: Long sets in the turbine hall. Cameras are covered at the door.
      weekly: { day: Sat, start: '23:30', duration: 11h30m }

- name: Sulphur Yard
  address: 14 Ioseb Grishashvili Street
  position: { lat: 41.6885, lng: 44.8118 }
  genres: [house, electro]
  dressCode: casual
  priceLevel: 1
  hours:
    - { days: [Thu, Fri, Sat], open: '22:00', close: '06:00' }
  ratingCountByStars: { 5: 3, 4: 3 }
  photos: [club-10]

- name: Aivani 41
  address: 41 Davit Aghmashenebeli Avenue
  position: { lat: 41.7062, lng: 44.8010 }
  genres: [disco, funk_and_soul]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Fri, Sat], open: '21:00', close: '04:00' }
  ratingCountByStars: { 5: 1, 4: 3, 3: 1 }
  photos: [club-15]
