# What the member login has done. A visit with stars is a rating.
name: Mara K.

# Latest first.
favourites:
  - Kesselraum
  - Sol Negro
  - Undertow
  - Spiegelsaal 9
  - Regenwerk
  - Sluiswachter
  - Samtkeller
  - Tiefgarage
  - Alte Wäscherei

follows:
  - Kesselraum
  - Spiegelsaal 9
  - Goldfisch
  - Prisma
  - Bernstein
  - Tiefgarage
  - Samtkeller
  - Morgengrauen
  - Schaltwarte
  - Sol Negro
  - Undertow

visits:
  - club: Spiegelsaal 9
    daysAgo: 5
    stars: 5
    text: Nine mirrorballs and I counted every one. The happiest dance floor in Mitte.
    photos: [club-15, club-21]
    isRecommended: true
  - club: Kesselraum
    daysAgo: 7
    photos: [club-09]
    isRecommended: true
  - club: Regenwerk
    daysAgo: 13
    stars: 5
    text: Arrived on Saturday afternoon, left on Sunday night. Watching the sun come up from the river deck is the reason I live here.
    photos: [club-24, club-14]
    isRecommended: true
  - club: Tiefgarage
    daysAgo: 20
    stars: 4
    text: Concrete, one strobe, perfect electro. Wear a layer for the ramp.
    photos: [club-19]
  - club: Samtkeller
    daysAgo: 27
    stars: 5
    text: The kindest crowd in Neukölln.
    photos: [club-17]
  - club: Morgengrauen
    daysAgo: 34
    stars: 4
    text: They really don't stop until the last person sits down.
  - club: Bernstein
    daysAgo: 43
    stars: 4
    text: Dressed up for once and enjoyed it. The band is excellent.
    photos: [club-15]
  - club: Sluiswachter
    daysAgo: 55
    stars: 5
    text: The night ferry there is half the fun.
    photos: [club-18, club-13]
  - club: Pakhuis Nul
    daysAgo: 56
    stars: 4
    text: Lovely warehouse, long walk back.
  - club: Schaltwarte
    daysAgo: 69
    stars: 4
    text: They kept the old control panels, and they light up.
    photos: [club-23]
  - club: Dauerlauf
    daysAgo: 83
    stars: 3
    text: Always open, which is the best and the worst thing about it.
  - club: Undertow
    daysAgo: 97
    stars: 5
    text: A railway arch with more bass than seems legal. I don't even listen to drum and bass at home and I didn't leave the floor once.
    photos: [club-05, club-07]
  - club: The Tin Orchard
    daysAgo: 98
    stars: 4
    text: Disco by the canal. Closes too early, like all of London.
  - club: Oberdeck
    daysAgo: 111
    stars: 4
    text: Pay for the view, stay for the music.
    photos: [club-06]
  - club: Sol Negro
    daysAgo: 132
    stars: 5
    text: The roof opened at sunrise and a thousand people went quiet at the same moment. Expensive, and I would pay it again tomorrow.
    photos: [club-04, club-12]
    isRecommended: true
  - club: Terraza Higuera
    daysAgo: 133
    stars: 5
    text: Barefoot under a fig tree. Start your night here.
    photos: [club-21]
  - club: Cueva Salina
    daysAgo: 135
    stars: 4
    text: Old-school trance in something like a cave.
  - club: Kranhaus 12
    daysAgo: 160
    stars: 3
    text: Good terrace, forgettable music.
  - club: Stellwerk Nord
    daysAgo: 181
    stars: 5
    text: Worth the trip to Wedding.
    photos: [club-08]
  - club: Neonkapelle
    daysAgo: 202
    stars: 4
  - club: Platinum Royale
    daysAgo: 223
    stars: 2
    text: A colleague's leaving do. Never again.
  - club: Alte Wäscherei
    daysAgo: 244
    stars: 5
    text: My first club in Berlin.
