import ComplaintList from "../../components/complaints/ComplaintList";

const FILTERS = [
  { value: "all", label: "All" },
  { value: "pending", label: "Pending" },
  { value: "resolved", label: "Resolved" },
];

export default function MyComplaintsScreen() {
  return <ComplaintList title="My Complaints" filters={FILTERS} />;
}
