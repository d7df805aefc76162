- name: Third Rail Social
  address: 318 Meserole Street
  position: { lat: 40.7088, lng: -73.9352 }
  genres: [techno, house]
  dressCode: casual
  priceLevel: 3
  hours:
    - { days: [Fri, Sat], open: '22:00', close: '06:00' }
  ratingCountByStars: { 5: 5, 4: 3 }
  photos: [club-13]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Local Stops
      description: Brooklyn DJs only. 21 and over, with ID.
      weekly: { day: Fri, start: '22:00', duration: 8h }

- name: Glitter Annex
  address: 142 Ludlow Street
  position: { lat: 40.7205, lng: -73.9878 }
  genres: [disco, funk_and_soul]
  dressCode: themed
  priceLevel: 3
  hours:
    - { days: [Wed, Thu, Fri, Sat], open: '21:00', close: '04:00' }
  ratingCountByStars: { 5: 3, 4: 2, 3: 1 }
  photos: [club-21]

- name: Penthouse Zero
  address: 427 West 14th Street
  position: { lat: 40.7415, lng: -74.0065 }
  genres: [hip_hop, edm]
  dressCode: elegant
  priceLevel: 4
  hours:
    - { days: [Thu, Fri, Sat], open: '23:00', close: '04:00' }
  ratingCountByStars: { 4: 2, 3: 2, 2: 2, 1: 1 }
  photos: [club-05]
