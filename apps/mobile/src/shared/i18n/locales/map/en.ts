export const en = {
  mapLabel: "Map of jobs and technicians",
  fitAll: "Show everything",
  openJob: "Open job",
  offline: "Offline. Jobs and positions may be out of date.",
  jobCount_one: "{{count, number}} job",
  jobCount_other: "{{count, number}} jobs",
  jobsHere_one: "{{count, number}} job here",
  jobsHere_other: "{{count, number}} jobs here",
  precision: {
    approximate: "approximate",
    exact: "exact",
    none: "no position",
  },
  filters: {
    date: "Date",
    crew: "Crew or technician",
    status: "Status",
    allCrews: "All crews",
    anyStatus: "Any status",
  },
  dates: {
    today: "Today",
    tomorrow: "Tomorrow",
    week: "This week",
    all: "Any date",
    calendar: "Another day",
  },
  unmapped: {
    title: "{{jobCount, number}} not on the map",
    allTitle: "These jobs are not on the map yet",
    hint: "Open a job and edit its site to place a pin.",
  },
  technicians: {
    title: "{{technicianCount, number}} on shift",
    hint: "Technicians appear while they share their position.",
  },
  unavailable: "This version of the app has no maps.",
  noMatches: {
    title: "No jobs match these filters",
    message: "Choose another day, crew or status.",
    action: "Show all jobs",
  },
  noJobs: {
    title: "No jobs on the map yet",
    message:
      "Create a job, or import a list into a contract. Technicians appear here while on shift.",
    action: "New job",
  },
};
