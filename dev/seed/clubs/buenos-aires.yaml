- name: Subsuelo Austral
  address: Avenida Coronel Niceto Vega 5236
  position: { lat: -34.5885, lng: -58.4360 }
  genres: [techno, house]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Sat, Sun], open: '01:00', close: '08:00' }
  ratingCountByStars: { 5: 5, 4: 1, 3: 1 }
  photos: [club-14]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Madrugada
      description: Progressive house. Nobody arrives before three.
      weekly: { day: Sun, start: '01:00', duration: 7h }

- name: La Luciérnaga Roja
  address: Defensa 968
  position: { lat: -34.6190, lng: -58.3715 }
  genres: [latin, rock]
  dressCode: casual
  priceLevel: 1
  hours:
    - { days: [Thu, Fri, Sat], open: '23:00', close: '06:00' }
  ratingCountByStars: { 5: 2, 4: 3, 3: 1 }
  photos: [club-12]

- name: Muelle Plateado
  address: Avenida Costanera Rafael Obligado 4410
  position: { lat: -34.5568, lng: -58.4115 }
  genres: [edm, trance]
  dressCode: elegant
  priceLevel: 3
  hours:
    - { days: [Fri, Sat], open: '23:45', close: '07:00' }
  ratingCountByStars: { 5: 1, 4: 2, 3: 2, 2: 1 }
  photos: [club-18]
