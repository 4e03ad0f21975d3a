import type { Translations } from '../translations';

export const account: Translations['account'] = {
  currentPassword: 'Huidige wagwoord',
  settings: {
    title: 'Instellings',
    unnamedAccount: 'Jou rekening',
    signedIn: 'Aangemeld',
    signedInWithProvider: 'Aangemeld deur ’n aanmelddiens',
    signInExpired: 'Aanmelding het verval',
    recordsSection: 'Jou rekords',
    seasons: 'Seisoene',
    activeSeason: 'Aktief: {{label}}',
    noSeason: 'Nog geen seisoen nie',
    reports: 'Verslae',
    reportsDescription: 'Vir die bank of jou boekhouer',
    import: 'Voer in',
    importDescription: 'Reënval, lande of kontrakte uit ’n lêer',
    accountSection: 'Rekening',
    version: 'Siloplan-weergawe {{version}}',
  },
  changePassword: {
    title: 'Verander wagwoord',
    message: 'Jou ander fone sal weer moet aanmeld.',
    done: 'Wagwoord verander',
  },
  recoveryCode: {
    title: 'Herstelkode',
    exists: 'Jy het een',
    missing: 'Nog nie geskep nie',
    reminderTitle: 'Skep ’n herstelkode',
    reminderMessage: 'Daarmee kom jy weer in as jy jou wagwoord vergeet.',
    message: 'Siloplan stuur nie e-pos nie. As jy jou wagwoord vergeet, kan jy met hierdie kode ’n nuwe een kies.',
    replaceWarning: '’n Nuwe kode vervang die een wat jy nou het.',
    create: 'Skep kode',
    createdTitle: 'Jou herstelkode',
    createdMessage:
      'Jy sien dit net hierdie een keer. Skryf dit neer, of stuur dit na ’n veilige plek weg van hierdie foon.',
    share: 'Deel kode',
    shareMessage: 'Siloplan-herstelkode: {{recoveryCode}}',
    confirm: 'Ek het dit gebêre',
  },
  signOut: {
    action: 'Meld af',
    title: 'Meld af?',
    expiredMessage: 'Jou aanmelding het verval, daarom bly jou rekords op hierdie foon totdat jy weer hier aanmeld.',
    message_zero: 'Jou rekords is veilig in jou rekening. Jy sal sein nodig hê om weer aan te meld.',
    message_one:
      '{{count}} verandering is nog nie gesinchroniseer nie. Dit bly op hierdie foon en sinchroniseer wanneer jy weer hier aanmeld.',
    message_other:
      '{{count}} veranderinge is nog nie gesinchroniseer nie. Dit bly op hierdie foon en sinchroniseer wanneer jy weer hier aanmeld.',
  },
  deleteAccount: {
    title: 'Skrap rekening',
    warningTitle: 'Dit kan nie ontdoen word nie',
    warning:
      'Jou rekening en al sy rekords word van Siloplan en van hierdie foon verwyder. Hiervoor het jy sein nodig.',
    countsTitle: 'Wat geskrap sal word',
    counts: {
      farms: 'Plase',
      fields: 'Lande',
      seasons: 'Seisoene',
      plans: 'Gewasplanne en hul begrotings',
      contracts: 'Kontrakte',
      rainfall: 'Reënmetings',
    },
    exportTitle: 'Hou eers ’n kopie',
    submit: 'Skrap my rekening',
    confirmTitle: 'Skrap jou rekening vir goed?',
    confirmMessage: 'Niemand sal jou rekords kan terugbring nie.',
    confirm: 'Skrap vir goed',
    done: 'Jou rekening is geskrap',
  },
};
