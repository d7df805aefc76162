- name: Splav Kormoran
  address: Bulevar Nikole Tesle 7
  position: { lat: 44.8238, lng: 20.4335 }
  genres: [house, pop]
  dressCode: smart_casual
  priceLevel: 2
  hours:
    - { days: [Wed, Thu, Fri, Sat, Sun], open: '23:00', close: '05:00' }
  ratingCountByStars: { 5: 2, 4: 4, 3: 1 }
  photos: [club-18]

- name: Livnica 5
  address: Bulevar vojvode Mišića 25
  position: { lat: 44.7955, lng: 20.4400 }
  genres: [techno]
  dressCode: none
  priceLevel: 1
  hours:
    - { days: [Fri, Sat], open: '23:00', close: '09:00' }
  ratingCountByStars: { 5: 5, 4: 2 }
  photos: [club-01]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Treća Smena
      description: The night shift at the old foundry.
      weekly: { day: Fri, start: '23:00', duration: 10h }

- name: Podrum Sova
  address: Cetinjska 21
  position: { lat: 44.8178, lng: 20.4660 }
  genres: [rock, electro]
  dressCode: casual
  priceLevel: 1
  hours:
    - { days: [Thu, Fri, Sat], open: '21:00', close: '04:00' }
  ratingCountByStars: { 5: 1, 4: 2, 3: 2 }
  photos: [club-13]
