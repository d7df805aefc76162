# A club or claim waits in the queue, unless it has a rejectionReason.
clubs:
  - name: Kesselraum Club
    address: Köpenicker Straße 133
    position: { lat: 52.5086, lng: 13.4242 }
    genres: [techno]
    hours:
      - { days: [Fri, Sat], open: '23:00', close: '08:00' }
    creator: Callum
    daysAgo: 4
  - name: Lichthof Süd
    address: Karl-Marx-Straße 97
    position: { lat: 52.4802, lng: 13.4368 }
    genres: [house, disco]
    dressCode: casual
    priceLevel: 2
    hours:
      - { days: [Fri, Sat], open: '23:00', close: '06:00' }
    website: lichthof-sued.example
    creator: Mara K.
    daysAgo: 2
  - name: Cais Magnético
    address: Rua do Grilo 54
    position: { lat: 38.7318, lng: -9.1072 }
    genres: [techno, electro]
    dressCode: none
    priceLevel: 1
    hours:
      - { days: [Sat], open: '23:30', close: '08:00' }
    creator: Inês
    daysAgo: 1
  - name: Späti Sessions
    address: Wrangelstraße 44
    position: { lat: 52.4998, lng: 13.4410 }
    genres: [house]
    creator: Mara K.
    daysAgo: 38
    rejectionReason: This is a corner shop that hosts a DJ now and then. We only list venues with regular club nights.

claims:
  - club: Nachtfalter
    claimant: Dario
    daysAgo: 3
    note: I run the bookings and would like to add our hours and parties. The licence is in my name, Dario Conti.
  - club: Morgengrauen
    claimant: Wiebke
    daysAgo: 1
    note: Co-owner since 2021. You can reach our office on weekdays after two.
  - club: Samtkeller
    claimant: Mara K.
    daysAgo: 24
    note: I help out at the door on Sundays and could keep the parties up to date.
    rejectionReason: We need to hear from the owner or the booking team. Ask them to send a claim.

# Three reports hide a rating or a photo.
reportedRatings:
  - club: Tiefgarage
    author: VIP Tickets 24
    stars: 5
    text: SKIP EVERY QUEUE!!! Guaranteed entry to all clubs for only 49 euros, message us now
    reports:
      - { reporter: Jonas, reason: Spam or advertising }
      - { reporter: Noor, reason: Spam or advertising }
      - { reporter: Kasia, reason: A friend paid them and never got a ticket. }
  - club: Goldfisch
    author: Kevin T.
    stars: 1
    text: Didn't get in. The tall bouncer is a clown and so is everyone who goes here.
    reports:
      - { reporter: Amara, reason: Offensive or hateful }

reportedPhotos:
  - club: Zuckerwatte
    author: VIP Tickets 24
    photo: club-11
    caption: Half-price tables and fake student cards, message us
    reports:
      - { reporter: Aylin, reason: Spam or advertising }
      - { reporter: Femke, reason: Spam or advertising }
      - { reporter: Oskar, reason: This was taken at another club. }

reportedClubs:
  - name: Kranhaus 12
    reports:
      - { reporter: Theo B., reason: Closed permanently }
      - { reporter: Greta, reason: The doors have been boarded up for a month. }

reportedUsers:
  - name: VIP Tickets 24
    reports:
      - { reporter: Luca M., reason: Posts the same ticket offer on every club. }

suspensions:
  - { name: Cheap Guestlist, reason: Sold guest list entries that did not exist. }
