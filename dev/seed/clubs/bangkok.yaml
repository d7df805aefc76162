- name: Monsoon Cellar
  address: 34 Sukhumvit Soi 11
  position: { lat: 13.7445, lng: 100.5565 }
  genres: [house, techno]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Wed, Thu, Fri, Sat, Sun], open: '21:00', close: '03:00' }
  ratingCountByStars: { 5: 4, 4: 2, 3: 1 }
  photos: [club-19]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Downpour
      description: Deep house with very good air conditioning.
      weekly: { day: Fri, start: '21:00', duration: 6h }

- name: Tuk Tuk Galaxy
  address: 29 Royal City Avenue
  position: { lat: 13.7502, lng: 100.5768 }
  genres: [edm, hip_hop]
  dressCode: smart_casual
  priceLevel: 2
  hours:
    - { days: [Mon, Tue, Wed, Thu, Fri, Sat, Sun], open: '20:00', close: '02:00' }
  ratingCountByStars: { 5: 1, 4: 3, 3: 2 }
  photos: [club-06]

- name: Lotus Static
  address: 82 Silom Road
  position: { lat: 13.7282, lng: 100.5335 }
  genres: [disco, pop]
  dressCode: themed
  priceLevel: 2
  hours:
    - { days: [Thu, Fri, Sat, Sun], open: '22:00', close: '03:00' }
  ratingCountByStars: { 5: 3, 4: 2 }
  photos: [club-22]
