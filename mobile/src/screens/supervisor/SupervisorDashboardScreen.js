import ComplaintList from "../../components/complaints/ComplaintList";

const FILTERS = [
  { value: "unresolved", label: "Unresolved" },
  { value: "resolved", label: "Resolved" },
  { value: "all", label: "All" },
];

export default function SupervisorDashboardScreen() {
  return <ComplaintList title="Dashboard" filters={FILTERS} forSupervisor />;
}
