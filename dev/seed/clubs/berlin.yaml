- name: Kesselraum
  address: Köpenicker Straße 131
  position: { lat: 52.5084, lng: 13.4245 }
  genres: [techno, industrial]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Thu], open: '22:00', close: '05:00' }
    - { days: [Fri], open: '23:00', close: '08:00' }
    - { days: [Sat], open: '23:00', close: '10:00' }
  website: kesselraum.example
  ratingCountByStars: { 5: 31, 4: 4, 3: 1, 2: 1 }
  photos: [club-01, club-23, club-12, club-20, club-04, club-07, club-13]
  manager: Tomasz W.
  events:
    - kind: party
      title: Boiler Shift
      description: Residents only, one floor, no phones. Ida Voss and Kranich play all night.
      weekly: { day: Thu, start: '22:00', duration: 7h }
    - kind: party
      title: Überdruck
      description: Hard and hypnotic in the boiler hall with Nullpunkt (live), Sera Mott and Ida Voss. Ambient in the pump room from three.
      weekly: { day: Fri, start: '23:00', duration: 9h }
    - kind: party
      title: Pressure Drop
      description: Our long one. Kranich b2b Oksana Ferro downstairs, and breakfast in the yard when the sun comes up.
      weekly: { day: Sat, start: '23:00', duration: 11h }
    - kind: promotion
      title: Free entry before midnight
      description: Show at the door that you follow Kesselraum.
      weekly: { day: Fri, start: '23:00', duration: 1h }
    - kind: promotion
      title: Free cloakroom for followers
      description: 'All week: show this page at the cloakroom and keep your coins.'
      weekly: { day: Mon, start: '12:00', duration: 168h }

- name: Spiegelsaal 9
  address: Holzmarktstraße 9
  position: { lat: 52.5143, lng: 13.4209 }
  genres: [house, disco]
  dressCode: smart_casual
  priceLevel: 2
  hours:
    - { days: [Wed, Thu], open: '21:00', close: '04:00' }
    - { days: [Fri, Sat], open: '22:00', close: '06:00' }
  website: spiegelsaal9.example
  ratingCountByStars: { 5: 11, 4: 9, 3: 2 }
  photos: [club-03, club-09, club-15]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Mirrorball Fridays
      description: Disco, boogie and piano house under nine mirrorballs, with Lady Lumen and the Saal Sisters.
      weekly: { day: Fri, start: '22:00', duration: 8h }
    - kind: party
      title: Slow Motion
      description: Nothing over 118 BPM. Come straight from dinner.
      weekly: { day: Wed, start: '21:00', duration: 7h }
    - kind: promotion
      title: Two for one until 23:00
      description: Every highball and spritz on the menu.
      weekly: { day: Thu, start: '21:00', duration: 2h }

- name: Nachtfalter
  address: Melchiorstraße 14
  position: { lat: 52.5061, lng: 13.4264 }
  genres: [drum_and_bass]

- name: Prisma
  address: Heinrich-Heine-Straße 52
  position: { lat: 52.5061, lng: 13.4119 }
  genres: [trance]
  dressCode: themed
  priceLevel: 2
  hours:
    - { days: [Fri, Sat], open: '22:00', close: '07:00' }
  website: prisma-berlin.example
  ratingCountByStars: { 5: 10, 4: 4, 3: 1 }
  photos: [club-16, club-02]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Spektrum
      description: Classic trance in the main room and psy in the tunnel. Wear something that glows.
      weekly: { day: Sat, start: '22:00', duration: 9h }

- name: Bernstein
  address: Rosenthaler Straße 58
  position: { lat: 52.5275, lng: 13.4028 }
  genres: [house, funk_and_soul]
  dressCode: elegant
  priceLevel: 3
  hours:
    - { days: [Thu, Fri, Sat], open: '21:00', close: '05:00' }
  website: bernstein-club.example
  ratingCountByStars: { 5: 6, 4: 8, 3: 2 }
  photos: [club-21, club-10]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Amber Hours
      description: A live band until midnight, then deep house on vinyl.
      weekly: { day: Thu, start: '21:00', duration: 8h }
    - kind: promotion
      title: Welcome drink before 23:00
      description: A glass of Sekt, or our alcohol-free house spritz.
      weekly: { day: Fri, start: '21:00', duration: 2h }

- name: Tiefgarage
  address: Alexanderstraße 21
  position: { lat: 52.5185, lng: 13.4172 }
  genres: [techno, electro]
  dressCode: none
  priceLevel: 1
  hours:
    - { days: [Tue], open: '23:00', close: '06:00' }
    - { days: [Fri, Sat], open: '23:30', close: '09:00' }
  ratingCountByStars: { 5: 9, 4: 6, 3: 2 }
  photos: [club-07, club-08]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Ebene Minus Drei
      description: Three levels down, one strobe. Electro and Detroit techno with Parkdeck Crew.
      weekly: { day: Fri, start: '23:30', duration: 9h30m }
    - kind: party
      title: Dienstag ist Freitag
      description: For everyone who works at the weekend. Five euros at the door.
      weekly: { day: Tue, start: '23:00', duration: 7h }

- name: Goldfisch
  address: Oranienstraße 171
  position: { lat: 52.5015, lng: 13.4185 }
  genres: [hip_hop, rnb, afrobeats]
  dressCode: smart_casual
  priceLevel: 2
  hours:
    - { days: [Thu], open: '22:00', close: '04:00' }
    - { days: [Fri, Sat], open: '22:00', close: '06:00' }
  website: goldfisch.example
  ratingCountByStars: { 5: 7, 4: 8, 3: 3 }
  photos: [club-10, club-04]
  manager: Tomasz W.
  events:
    - kind: party
      title: Gold Rush
      description: Hip-hop, R&B and amapiano with DJ Adjoa and Mo Karat.
      weekly: { day: Sat, start: '22:00', duration: 8h }
    - kind: party
      title: Throwback Thursday
      description: Only records from 1995 to 2010.
      weekly: { day: Thu, start: '22:00', duration: 6h }
    - kind: promotion
      title: Students pay half
      description: Bring a valid student card.
      weekly: { day: Thu, start: '22:00', duration: 3h }

- name: Regenwerk
  address: Rummelsburger Landstraße 14
  position: { lat: 52.4795, lng: 13.4992 }
  genres: [techno, house]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Fri], open: '22:00', close: '00:00' }
    - { days: [Sat, Sun], open: '00:00', close: '00:00' }
    - { days: [Mon], open: '00:00', close: '08:00' }
  website: regenwerk.example
  ratingCountByStars: { 5: 14, 4: 5, 3: 1 }
  photos: [club-05, club-18]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Dauerregen
      description: Friday night to Monday morning across three floors and the river deck. Your stamp gets you back in.
      weekly: { day: Fri, start: '22:00', duration: 58h }

- name: Dauerlauf
  address: Revaler Straße 27
  position: { lat: 52.5062, lng: 13.4610 }
  genres: [house, techno]
  dressCode: none
  priceLevel: 1
  hours:
    - { days: [Mon, Tue, Wed, Thu, Fri, Sat, Sun], open: '00:00', close: '00:00' }
  ratingCountByStars: { 5: 2, 4: 5, 3: 4, 2: 1 }
  photos: [club-19]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Montagsmaler
      description: The after-party of the after-party.
      weekly: { day: Mon, start: '22:00', duration: 10h }

- name: Oberdeck
  address: Stralauer Allee 5
  position: { lat: 52.5003, lng: 13.4543 }
  genres: [house, disco]
  dressCode: elegant
  priceLevel: 4
  hours:
    - { days: [Thu, Fri, Sat], open: '20:00', close: '04:00' }
  ratingCountByStars: { 5: 4, 4: 5, 3: 2 }
  photos: [club-24]

- name: Unterdeck
  address: Stralauer Allee 5
  position: { lat: 52.5003, lng: 13.4543 }
  genres: [drum_and_bass, reggae]
  dressCode: casual
  priceLevel: 1
  hours:
    - { days: [Fri, Sat], open: '23:00', close: '07:00' }
  ratingCountByStars: { 5: 5, 4: 4, 3: 1 }
  photos: [club-08]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Tiefgang
      description: Jungle, rollers and dub on a hand-built sound system.
      weekly: { day: Fri, start: '23:00', duration: 8h }

- name: Die Gesellschaft zur Förderung des nächtlichen Tanzvergnügens am Landwehrkanal 7
  address: Paul-Lincke-Ufer 7
  position: { lat: 52.4932, lng: 13.4335 }
  genres: [funk_and_soul, disco, pop, latin, rock]
  dressCode: themed
  priceLevel: 2
  hours:
    - { days: [Fri, Sat], open: '21:00', close: '04:00' }
    - { days: [Sun], open: '16:00', close: '23:00' }
  ratingCountByStars: { 5: 4, 4: 4, 3: 1 }
  photos: [club-15]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Tanztee
      description: Cake at four, soul 45s at six, home by midnight.
      weekly: { day: Sun, start: '16:00', duration: 7h }

- name: Morgengrauen
  address: Skalitzer Straße 88
  position: { lat: 52.5000, lng: 13.4335 }
  genres: [techno, trance]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Fri, Sat], open: '23:00' }
  ratingCountByStars: { 5: 7, 4: 5, 3: 1 }
  photos: [club-14]

- name: Palmenhaus Ost
  address: Karl-Marx-Allee 64
  position: { lat: 52.5178, lng: 13.4318 }
  genres: [latin, afrobeats]
  dressCode: smart_casual
  priceLevel: 2
  hours:
    - { days: [Wed], open: '20:00', close: '02:00' }
    - { days: [Fri, Sat], open: '22:00', close: '05:00' }
  ratingCountByStars: { 5: 5, 4: 5, 3: 2 }
  photos: [club-12]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Noche Tropical
      description: A free salsa class at eight, then cumbia and reggaeton.
      weekly: { day: Wed, start: '20:00', duration: 6h }
    - kind: promotion
      title: Bring a friend for free
      description: Two people, one ticket, on any night this week.
      weekly: { day: Wed, start: '12:00', duration: 168h }

- name: Zuckerwatte
  address: Warschauer Straße 61
  position: { lat: 52.5105, lng: 13.4520 }
  genres: [pop, edm]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Mon, Wed, Thu, Fri, Sat], open: '22:00', close: '05:00' }
  ratingCountByStars: { 5: 1, 4: 3, 3: 4, 2: 3, 1: 2 }
  photos: [club-06]
  manager: Nachtschicht Booking
  events:
    - kind: promotion
      title: Birthday guests go free
      description: You and three friends, in the week of your birthday.
      weekly: { day: Sat, start: '22:00', duration: 3h }

- name: Platinum Royale
  address: Friedrichstraße 192
  position: { lat: 52.5108, lng: 13.3895 }
  genres: [edm, hip_hop]
  dressCode: elegant
  priceLevel: 4
  hours:
    - { days: [Fri, Sat], open: '23:00', close: '05:00' }
  ratingCountByStars: { 4: 1, 3: 3, 2: 4, 1: 3 }
  photos: [club-11]

- name: Schaltwarte
  address: Koppenstraße 79
  position: { lat: 52.5135, lng: 13.4348 }
  genres: [electro, industrial]
  dressCode: casual
  priceLevel: 2
  hours:
    - { days: [Thu, Sat], open: '23:00', close: '07:00' }
  ratingCountByStars: { 5: 5, 4: 5, 3: 1 }
  photos: [club-20]

- name: Samtkeller
  address: Weserstraße 163
  position: { lat: 52.4838, lng: 13.4420 }
  genres: [disco, house]
  dressCode: themed
  priceLevel: 2
  hours:
    - { days: [Thu, Fri, Sat, Sun], open: '22:00', close: '05:00' }
  ratingCountByStars: { 5: 8, 4: 3, 3: 1 }
  photos: [club-22]
  manager: Nachtschicht Booking
  events:
    - kind: party
      title: Velvet Sundays
      description: A queer dance with a drag show at one. Everyone who is kind is welcome.
      weekly: { day: Sun, start: '22:00', duration: 7h }

- name: Basslager
  address: Markgrafendamm 17
  position: { lat: 52.4990, lng: 13.4668 }
  genres: [drum_and_bass]
  dressCode: none
  priceLevel: 1
  hours:
    - { days: [Fri, Sat], open: '23:00', close: '08:00' }
  ratingCountByStars: { 5: 4, 4: 6, 3: 2 }
  photos: [club-02]

- name: Rostkehlchen
  address: Schönhauser Allee 152
  position: { lat: 52.5378, lng: 13.4120 }
  genres: [rock, pop]
  dressCode: casual
  priceLevel: 1
  hours:
    - { days: [Tue, Wed, Thu, Fri, Sat], open: '20:00', close: '03:00' }
  ratingCountByStars: { 5: 2, 4: 4, 3: 4, 2: 1 }
  photos: [club-23]

- name: Kranhaus 12
  address: Mühlenstraße 12
  position: { lat: 52.5058, lng: 13.4385 }
  genres: [house]
  dressCode: smart_casual
  priceLevel: 3
  hours:
    - { days: [Fri, Sat], open: '23:00', close: '06:00' }
  ratingCountByStars: { 5: 2, 4: 4, 3: 3, 2: 1 }
  photos: [club-18]

- name: Echolot
  address: Maybachufer 29
  position: { lat: 52.4925, lng: 13.4312 }
  genres: [reggae, afrobeats]
  dressCode: casual
  hours:
    - { days: [Thu, Fri, Sat], open: '21:00', close: '04:00' }
  ratingCountByStars: { 5: 4, 4: 4, 3: 1 }
  photos: [club-19]
  isDescribedByMembers: true

- name: Neonkapelle
  address: Torstraße 112
  position: { lat: 52.5296, lng: 13.4045 }
  genres: [electro, pop]
  dressCode: themed
  priceLevel: 3
  hours:
    - { days: [Fri, Sat], open: '22:00', close: '06:00' }
  ratingCountByStars: { 5: 3, 4: 4, 3: 3 }
  photos: [club-17]

- name: Stellwerk Nord
  address: Gerichtstraße 41
  position: { lat: 52.5448, lng: 13.3682 }
  genres: [techno]
  dressCode: none
  priceLevel: 1
  hours:
    - { days: [Sat], open: '23:00', close: '12:00' }
  ratingCountByStars: { 5: 6, 4: 2, 3: 1 }
  photos: [club-13]

- name: Blaue Stunde Null
  address: Potsdamer Straße 121
  position: { lat: 52.4995, lng: 13.3625 }
  genres: [rnb, funk_and_soul]
  dressCode: elegant
  priceLevel: 3
  hours:
    - { days: [Wed, Thu, Fri, Sat], open: '19:00', close: '02:00' }
  ratingCountByStars: { 5: 2, 4: 4, 3: 1 }

- name: Funkloch
  address: Ritterstraße 16
  position: { lat: 52.5012, lng: 13.4090 }
  genres: [techno, electro]
  dressCode: casual
  priceLevel: 1
  hours:
    - { days: [Fri, Sat], open: '23:00', close: '07:00' }

- name: Alte Wäscherei
  address: Boxhagener Straße 73
  position: { lat: 52.5085, lng: 13.4672 }
  genres: [house, disco]
  dressCode: casual
  priceLevel: 1
  ratingCountByStars: { 5: 4, 4: 2 }
  photos: [club-09]
  isClosed: true
