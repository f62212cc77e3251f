/** What each of `SAMPLE_TABLES` holds. */
export const SAMPLE_RECORDS = [
  ['Study', '2026-11-23 09:05', '2026-11-23 10:35', 'Read "Dune", ch. 2; slowly'],
  ['Sleep', '2026-11-23 23:30', '2026-11-24 07:00'],
];

const NOTE = '"Read ""Dune"", ch. 2; slowly"';

/** The same two records, laid out as each app exports them. */
export const SAMPLE_TABLES = {
  sweephand: [
    '"category","actual_start","actual_end","actual_minutes","planned_start","planned_end","planned_minutes","first_estimate_minutes","note"',
    `"Study","2026-11-23T10:05:00+01:00","2026-11-23T11:35:00+01:00",90,"2026-11-23T10:05:00+01:00","2026-11-23T11:20:00+01:00",75,60,${NOTE}`,
    '"Sleep","2026-11-24T00:30:00+01:00","2026-11-24T08:00:00+01:00",450,,,,,',
  ],
  simpleTimeTracker: [
    'activity name,time started,time ended,comment,categories,record tags,duration,duration minutes',
    `"Study",2026-11-23 09:05:00,2026-11-23 10:35:00,${NOTE},"Term ","",1:30:0,90`,
    '"Sleep",2026-11-23 23:30:00,2026-11-24 07:00:00,"","","",7:30:0,450',
  ],
  toggl: [
    '"Description","Billable","Duration","Member","Email","Project","Tags","Start date","Start time","Stop date","Stop time"',
    '"-","No","7:30:00","Owner","owner@example.com","Sleep","-","2026-11-23","23:30:00","2026-11-24","07:00:00"',
    `${NOTE},"No","1:30:00","Owner","owner@example.com","Study","-","2026-11-23","09:05:00","2026-11-23","10:35:00"`,
  ],
  clockify: [
    '"Project","Client","Description","User","Email","Start Date","Start Time","End Date","End Time","Duration (h)","Duration (decimal)"',
    '"Sleep","","","Owner","owner@example.com","11/23/2026","11:30:00 PM","11/24/2026","07:00 AM","07:30:00","7.50"',
    `"Study","",${NOTE},"Owner","owner@example.com","11/23/2026","09:05:00 AM","11/23/2026","10:35:00 AM","01:30:00","1.50"`,
  ],
  aTimeLogger: [
    '"Activity type","Duration","From","To","Comment"',
    '"Sleep","07:29","2026-11-23 23:30","2026-11-24 07:00",""',
    `"Study","01:30","2026-11-23 09:05","2026-11-23 10:35",${NOTE}`,
    '',
    '"Activity type","Duration","%"',
    '"Sleep","07:29","83,33"',
    '"Total","08:59","100,00"',
  ],
  timeTagger: [
    'subtotals,tag_groups,duration,date,start,stop,description,user,tags',
    '9:00,Total,,,,,,,',
    ',,,,,,,,',
    `,,1:30,23-11-2026,09:05,10:35,${NOTE},owner,Study`,
    '7:30,Sleep,,,,,,,',
    ',,7:30,23-11-2026,23:30,07:00,"",owner,Sleep',
  ],
};

/** Raises all three questions, and then some of each kind of finding. */
export const UNKNOWN_TABLE = [
  'Employee;Day;In;Out;Remarks;Job;Where it happened, as entered at the front desk',
  'Owner;03/04/2026;22:00;06:00;Night shift;Work;Ward 2',
  'Guest;03/04/2026;08:00;16:00;;Work;Ward 1',
  'Owner;05/04/2026;09:00;09:02;;Work;',
  'Owner;06/04/2026;09:00;12:00;;Refresher course in first aid and fire safety;',
  'Owner;06/04/2026;11:30;13:00;;;',
  'Owner;07/04/2026;09:00;;Forgot to clock out;Work;',
].join('\n');
