export const journal = {
  milestoneNames: {
    cameHome: 'Came home',
    purr: 'First purr',
    solidFood: 'First solid food',
    litterBox: 'First litter box',
    lapNap: 'First lap nap',
    toy: 'First toy',
    vetVisit: 'First vet visit',
    vaccination: 'First vaccination',
    nailTrim: 'First nail trim',
    bath: 'First bath',
    carRide: 'First car ride',
    outside: 'First trip outside',
    custom: 'Other',
  },
  ageUnits: { day: 'd', week: 'wk', month: 'mo', year: 'yr' },
}
