// The colours that show before the app's own code runs: its icon, splash and empty window.
module.exports = { navy: "#173B8C", sky: "#BAE6FD", screen: "#F8FAFC" };
