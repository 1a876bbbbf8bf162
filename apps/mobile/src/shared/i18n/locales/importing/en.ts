export const en = {
  title: "Import jobs",
  actions: {
    chooseFile: "Choose a file",
    chooseAnotherFile: "Choose another file",
    replaceFile: "Replace the file",
    import_one: "Import {{count, number}} job",
    import_other: "Import {{count, number}} jobs",
    answerFirst_one: "Answer the question first",
    answerFirst_other: "Answer the questions first",
    chooseAddressFirst: "Choose the address column first",
    nothingNew: "Nothing new to import",
  },
  intro: {
    fileTitle: "A CSV or Excel file",
    fileMessage:
      "One row per job, as .csv or .xlsx. Up to {{maxRowCount, number}} rows and {{maxSize}}.",
    previewTitle: "You check it first",
    previewMessage:
      "Nothing is saved until you confirm. Jobs that are already there are not added again.",
    connectionTitle: "Online only",
    connectionMessage: "Your company’s server reads the file.",
    columnsMessage:
      "Only the address is required. Usual headers in English, Italian, German and French are recognised.",
  },
  fields: {
    address: "Address",
    clientReference: "Client reference",
    supplyPointId: "Supply point",
    meterSerial: "Meter serial",
    type: "Job type",
    plannedDate: "Date",
    lastReading: "Last reading",
    register: "Register",
    unit: "Unit",
    lat: "Latitude",
    lng: "Longitude",
    instructions: "Instructions",
    accessNotes: "Access notes",
    contactPhone: "Phone",
  },
  progress: {
    uploading: "Sending the file… {{percentage}}%",
    checking: "Checking the rows…",
    importing: "Saving the jobs…",
  },
  counts: {
    created: "New",
    existing: "Already there",
    faulty_one: "Problem",
    faulty_other: "Problems",
  },
  columns: {
    title: "Columns",
    unnamed: "Column {{position}}",
    none: "Not imported",
    showMore_one: "Show {{count, number}} more field",
    showMore_other: "Show {{count, number}} more fields",
    addressMissing: "No address column was recognised. Choose it below.",
    chooseOne: "Choose its column in the file.",
    chooseAddress: "Choose one or more columns. They are joined in the order you tap them.",
    chooseReadings: "Choose one column for each register of the meter.",
  },
  preview: {
    sheet: "Sheet",
    jobType: "Job type for all rows",
    emptyCellJobType: "Job type for rows without one",
    rows: "The first jobs, as they will be saved",
  },
  questions: {
    encoding: {
      title: "Which spelling is right?",
      cause:
        "The file was not saved as UTF-8, so the accents in row {{rowNumber, number}} can be read in several ways.",
    },
    dateOrder: {
      title: "Which day is {{value}}?",
      cause:
        "The date in row {{rowNumber, number}} can be read in two ways. Your answer applies to the whole column.",
    },
    decimalSeparator: {
      title: "Which number is {{value}}?",
      cause:
        "The reading in row {{rowNumber, number}} can be read in two ways. Your answer applies to all readings.",
    },
  },
  answers: {
    "windows-1252": "Windows, Western Europe (most common)",
    "windows-1250": "Windows, Central Europe",
    macintosh: "Older Mac",
    cp850: "MS-DOS",
    "utf-16": "Unicode text",
    day_first: "The day comes first",
    month_first: "The month comes first",
    point: "A point marks the decimals",
    comma: "A comma marks the decimals",
  },
  faults: {
    previewTitle: "These rows will be left out",
    resultTitle: "These rows were left out",
    row: "Row {{rowNumber, number}}",
    unlisted_one: "{{count, number}} more row has a problem",
    unlisted_other: "{{count, number}} more rows have problems",
    advice: "You can correct the file and import it again. Only the missing jobs are added.",
  },
  rowErrors: {
    missing_address: "The address is empty.",
    invalid_text: "{{field}} “{{value}}” is not readable text.",
    text_too_long: "{{field}}: the text is too long.",
    invalid_number: "{{field}} “{{value}}” is not a number.",
    number_out_of_range: "{{field}} “{{value}}” is too high or too low.",
    invalid_date: "“{{value}}” is not a valid date.",
    unknown_job_type: "“{{value}}” is not a reading, replacement, inspection or repair.",
    incomplete_coordinates: "{{field}} is empty. A position needs both coordinates.",
    scientific_notation:
      "{{field}} “{{value}}” has lost digits. In Excel, format the column as text.",
    too_many_cells:
      "“{{value}}” has no column. A value with a comma or semicolon needs quotation marks.",
    duplicate_client_reference: "Same client reference as row {{otherRowNumber, number}}.",
    duplicate_job: "Same meter, job type and date as row {{otherRowNumber, number}}.",
  },
  failure: {
    title: "The file could not be checked",
    offline: "Importing needs a connection.",
    interrupted: "The import was interrupted. Try again: no job is added twice.",
    tooLarge: "This file is {{size}}, and the limit is {{maxSize}}. Split it and import each part.",
    unbalancedQuote:
      "Row {{rowNumber, number}} has a missing or stray quotation mark. Correct it and choose the file again.",
  },
  result: {
    title_one: "{{count, number}} job imported",
    title_other: "{{count, number}} jobs imported",
    alreadyImported: "The jobs are already imported",
    message: "Next, share the work among your crews.",
  },
};
